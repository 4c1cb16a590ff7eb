title: {fr: Pilao ougandais, en: Ugandan pilao}
aliases: [pilawo, pilau]
summary:
  fr: Riz brun au bœuf, à la tomate et aux épices, que les familles musulmanes partagent avec leurs voisins à l’Aïd.
  en: Brown spiced rice with beef and tomato, which Muslim families share with their neighbours at Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: everyday
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 1
freezes: true
goes_with: [ke-kachumbari, ug-butunda]
art: {vessel: enamel, plating: crown, base: rice caramel, toppings: [meat, carrot, pepper]}
ingredients:
  - 450 g beef | en petits cubes | in small cubes
  - 1 l water
  - 4 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 4 clove garlic | pilé | crushed
  - 1 tbsp pilau_masala
  - 2 tomato | râpées | grated
  - 1 carrot | en dés | diced
  - 0.5 green_pepper | en dés | diced
  - 360 g rice
  - 1.5 tsp salt
steps:
  - fr: Attendrissez le bœuf 45 min dans l’eau avec le sel, à couvert. Retirez-le et gardez son jus.
    en: Tenderise the beef in the water with the salt for 45 min under a lid. Take it out and save its liquid.
  - fr: Faites-le frire dans l’huile avec les oignons 12 min, jusqu’à ce que le fond de la marmite soit bien brun.
    en: Fry it with the onions in the oil for 12 min, until the bottom of the pot is well browned.
  - fr: Ajoutez l’ail, les épices à pilau, les tomates, la carotte et le poivron vert, et grattez les sucs pendant 5 min.
    en: Add the garlic, pilau masala, tomatoes, carrot and green pepper, and scrape up the crust for 5 min.
  - fr: Mêlez-y le riz lavé, puis le double de son volume de jus, allongé d’eau s’il en manque. Couvrez et cuisez 22 min à feu très doux, jusqu’à ce que les grains soient secs.
    en: Mix in the washed rice, then double its volume of the liquid, made up with water if short. Cover and cook for 22 min on very low heat, until the grains are dry.
