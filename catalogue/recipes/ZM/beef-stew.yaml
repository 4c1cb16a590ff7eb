title: {fr: Bœuf en sauce et nshima, en: Beef stew and nshima}
aliases: [nshima na nyama, inama]
summary:
  fr: Morceaux à l’os bouillis jusqu’à sec, brunis, puis remouillés de tomate, la viande du jour de paie.
  en: Mixed cuts on the bone, boiled dry, browned and wetted again with tomato, the meat for payday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Bœuf en sauce, en: Beef stew}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth brown, toppings: [meat, carrot]}
ingredients:
  - 850 g beef_on_bone | en morceaux | in pieces
  - 800 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 4 tomato | râpées | grated
  - 2 carrot | en rondelles | sliced
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir le bœuf 1 h 20 à demi couvert, avec du sel et les trois quarts de l’eau, jusqu’à ce qu’elle soit évaporée.
    en: Boil the beef half covered for 1 h 20, with salt and three quarters of the water, until this has evaporated.
  - fr: Versez l’huile et faites brunir la viande 8 min, puis ajoutez l’oignon et l’ail.
    en: Pour in the oil and brown the meat for 8 min, then add the onion and garlic.
  - fr: Ajoutez les tomates, les carottes et le reste de l’eau, et laissez mijoter 22 min en détachant ce qui a pris au fond.
    en: Add the tomatoes, carrots and remaining water, and simmer for 22 min, working loose whatever has caught on the base.
  - fr: Pendant ce temps, portez à ébullition l’eau et le tiers de la farine de maïs en fouettant. Comptez 12 min, puis finissez le nshima avec le reste.
    en: Meanwhile, whisk the water and a third of the maize flour up to the boil. Allow 12 min, then finish the nshima with the rest.
    for_starch: true
