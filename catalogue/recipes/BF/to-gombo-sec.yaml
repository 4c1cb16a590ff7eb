title: {fr: Tô sauce gombo sec, en: Tô with dried okra sauce}
summary:
  fr: La sauce de saison sèche, faite de gombo en poudre, de petits poissons séchés et de soumbala.
  en: The dry-season sauce, made of powdered okra, small dried fish and soumbala.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: bf-to-de-mais, dish: {fr: Sauce gombo sec, en: Dried okra sauce}, alternatives: [bf-to-de-sorgho, ml-to-de-mil]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth khaki, toppings: [small_fish]}
ingredients:
  - 40 g dried_okra | en poudre | ground
  - 50 g dried_small_fish
  - 2 tbsp soumbala
  - 2 dried_chilli optional
  - 360 g maize_flour for_starch
  - 0.5 lemon for_starch
  - 1.4 l water for_starch | pour le tô | for the tô
  - 700 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Pilez les petits poissons séchés avec le soumbala et les piments. Faites bouillir 5 min dans l’eau de la sauce.
    en: Pound the small dried fish with the locust beans and dried chillies. Boil for 5 min in the water for the sauce.
  - fr: Saupoudrez le gombo séché en battant, salez peu et laissez mijoter 18 min.
    en: Sprinkle in the dried okra as you beat, salt lightly and simmer for 18 min.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs dans l’eau du tô, froide, avec le jus du citron, et portez à ébullition en remuant. Ajoutez le reste de farine et battez 15 min à feu doux.
    en: Meanwhile, mix a third of the maize flour into the cold water for the tô with the lemon juice and bring to the boil, stirring. Add the rest of the flour and beat on low for 15 min.
    for_starch: true
  - fr: Creusez chaque portion de tô et remplissez-la de sauce.
    en: Make a hollow in each portion of tô and fill it with sauce.
    for_starch: true
