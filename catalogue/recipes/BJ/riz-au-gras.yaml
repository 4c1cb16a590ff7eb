title: {fr: Riz au gras béninois, en: Beninese riz au gras}
summary:
  fr: Riz rouge cuit dans le bouillon du poulet, avec gingembre et laurier, pour le dimanche et les cérémonies.
  en: Red rice cooked in the chicken’s broth with ginger and bay, for Sundays and ceremonies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
occasions: [ceremony, christmas, eid_fitr]
keeps: 1
freezes: true
goes_with: [cm-plantains-frits]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [drumstick, carrot]}
ingredients:
  - 360 g rice
  - 700 g chicken | en morceaux | in pieces
  - 3 tomato | écrasées | crushed
  - 2 tbsp tomato_paste
  - 2 onion | hachés | chopped
  - 2 carrot | en dés | diced
  - 3 clove garlic
  - 15 g ginger
  - 2 bay_leaf
  - 4 tbsp peanut_oil
  - 850 ml water
  - salt
steps:
  - fr: Pilez l’ail et le gingembre et mettez-les dans l’eau avec le poulet, le laurier et du sel. Cuisez 20 min à couvert, puis égouttez en gardant le bouillon.
    en: Pound the garlic and ginger and put them in the water with the chicken, bay leaves and salt. Cook under a lid for 20 min, then drain, saving the broth.
  - fr: Rissolez le poulet 8 min dans l’huile, jusqu’à ce que son jus soit clair, et sortez-le. Faites frire à sa place les oignons, les tomates et le concentré de tomate 8 min.
    en: Fry the chicken in the oil for 8 min, until its juices are clear, and lift it out. In its place fry the onions, tomatoes and tomato purée for 8 min.
  - fr: Enrobez-y le riz lavé et les carottes, puis mouillez de bouillon jusqu’à un doigt au-dessus des grains.
    en: Turn the washed rice and carrots in this, then add broth to a finger’s width above the grains.
  - fr: Posez le poulet dessus, fermez et laissez 25 min à feu très doux, jusqu’à ce que le riz soit sec et tendre.
    en: Sit the chicken on top, close the pot and leave for 25 min on very low heat, until the rice is dry and tender.
