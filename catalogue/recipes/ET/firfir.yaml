title: {fr: Firfir, en: Firfir}
aliases: [injera firfir, fir-fir]
summary:
  fr: L’injera de la veille déchirée dans une sauce tomate au berbéré, le matin comme le soir.
  en: Yesterday’s injera torn into a tomato and berbere sauce, morning or evening.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [et-shai, et-buna]
art: {vessel: enamel, plating: pool, sauce: chunky rust, toppings: [roll beige, chilli green]}
ingredients:
  - 2 red_onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 1.5 tbsp berbere
  - 2 clove garlic | pilé | crushed
  - 3 tomato | concassées | chopped
  - 350 ml water
  - 6 injera
  - 1 green_chilli optional
  - salt
steps:
  - fr: Dorez les oignons dans l’huile 6 min, puis remuez-y le berbéré et l’ail 1 min.
    en: Brown the onions in the oil for 6 min, then stir in the berbere and garlic for 1 min.
  - fr: Ajoutez les tomates, l’eau et du sel. Faites bouillir 10 min ; la sauce doit rester coulante.
    en: Add the tomatoes, water and salt. Boil for 10 min; the sauce should stay runny.
  - fr: Coupez le feu, déchirez les deux tiers des injeras en bouchées et retournez-les délicatement jusqu’à ce qu’elles aient tout bu.
    en: Turn off the heat, tear in two thirds of the injera in bite-sized pieces and fold gently until they have soaked it all up.
  - fr: Parsemez de rondelles de piment vert et mangez sans attendre, en prenant les bouchées avec les injeras restantes.
    en: Scatter with rings of green chilli and eat straight away, picking it up with the remaining injera.
