title: {fr: Tô sauce boulvaka, en: Tô with boulvaka sauce}
aliases: [bulvaka, boulvanka]
summary:
  fr: Sauce verte et filante de corète au soumbala pour le tô du soir, ici dans sa version sans poisson séché.
  en: A green, stretchy sauce of jute leaves and soumbala for the evening tô, here in its version without dried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: bf-to-de-mais, dish: {fr: Sauce boulvaka, en: Boulvaka sauce}, alternatives: [bf-to-de-sorgho, ml-to-de-mil]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green, toppings: [chilli]}
ingredients:
  - 300 g jute_leaves | hachées | chopped
  - 3 tbsp soumbala | pilé | pounded
  - 1 tomato | écrasée | crushed
  - 1 onion | râpé | grated
  - 1 pinch potash
  - 0.5 tsp chilli_powder optional
  - 360 g maize_flour for_starch
  - 1.4 l water for_starch | pour le tô | for the tô
  - 500 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Mettez à bouillir l’eau de la sauce avec le soumbala, la tomate et l’oignon.
    en: Put the water for the sauce on to boil with the locust beans, tomato and onion.
  - fr: Jetez la corète et la potasse dans le bouillon et cuisez 18 min sans couvrir.
    en: Throw the jute leaves and potash into the broth and cook for 18 min with no lid.
  - fr: Pendant ce temps, faites bouillir l’eau du tô. Délayez un quart de la farine de maïs dans un peu d’eau froide et fouettez-la dans la marmite. Ajoutez le reste en pluie et battez 15 min à feu doux.
    en: Meanwhile, boil the water for the tô. Mix a quarter of the maize flour with a little cold water and whisk it into the pot. Sprinkle in the rest and beat for 15 min on low.
    for_starch: true
  - fr: Assaisonnez la sauce de sel et de piment et fouettez-la jusqu’à ce qu’elle file.
    en: Season the sauce with salt and chilli powder and whisk until it draws threads.
