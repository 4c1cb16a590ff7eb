title: {fr: Tô sauce boulvaka, en: Tô with boulvaka sauce}
aliases: [bulvaka, boulvanka]
summary:
  fr: Sauce verte et filante de corète au soumbala pour le tô du soir, ici dans sa version sans poisson séché.
  en: A green, stretchy sauce of jute leaves and soumbala for the evening tô, here in its version without dried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green, toppings: [chilli]}
ingredients:
  - 300 g jute_leaves | hachées | chopped
  - 3 tbsp soumbala | pilé | pounded
  - 1 tomato | écrasée | crushed
  - 1 onion | râpé | grated
  - 1 pinch potash
  - 0.5 tsp chilli_powder
  - 360 g maize_flour
  - 1.9 l water
  - salt
steps:
  - fr: Mettez à bouillir un quart de l’eau avec le soumbala, la tomate et l’oignon, et le reste dans une marmite à part.
    en: Put a quarter of the water on to boil with the locust beans, tomato and onion, and the rest in a separate pot.
  - fr: Jetez la corète et la potasse dans le bouillon et cuisez 18 min sans couvrir.
    en: Throw the jute leaves and potash into the broth and cook for 18 min with no lid.
  - fr: Pendant ce temps, délayez un quart de la farine de maïs dans un peu d’eau froide et fouettez-la dans la marmite d’eau bouillante. Ajoutez le reste en pluie et battez ce tô 15 min à feu doux.
    en: Meanwhile, mix a quarter of the maize flour with a little cold water and whisk it into the pot of boiling water. Sprinkle in the rest and beat this tô for 15 min on low.
  - fr: Assaisonnez la sauce de sel et de piment, fouettez-la jusqu’à ce qu’elle file et servez-la sur le tô.
    en: Season the sauce with salt and chilli powder, whisk until it draws threads and serve over the tô.
