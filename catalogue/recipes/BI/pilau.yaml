title: {fr: Pilau de chèvre, en: Goat pilau}
aliases: [ipilau, pilao]
summary:
  fr: Riz aux épices, à la chèvre et aux pommes de terre, cuit en grandes marmites pour les noces à Buyenzi.
  en: Spiced rice with goat and potatoes, cooked in great pots for weddings in Buyenzi.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
festive: true
frequency: regional
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [meat, potato]}
ingredients:
  - 1 kg goat | en morceaux | in pieces
  - 25 g ginger | pilé | crushed
  - 1.5 l water
  - 2 tsp salt
  - 5 tbsp vegetable_oil
  - 3 onion | émincés | sliced
  - 4 potato | pelées, en moitiés | peeled and halved
  - 6 clove garlic | pilé | crushed
  - 2 tbsp pilau_masala
  - 520 g rice
steps:
  - fr: Faites frémir la viande de chèvre 1 h à couvert avec le gingembre, l’eau et le sel. Séparez-la de son jus.
    en: Simmer the goat with the ginger, water and salt for 1 h, covered. Separate it from its liquid.
  - fr: Brunissez les oignons 12 min dans l’huile. Ajoutez la viande, les pommes de terre, l’ail et les épices à pilau, et remuez 6 min.
    en: Brown the onions in the oil for 12 min. Add the meat, potatoes, garlic and pilau masala, and stir for 6 min.
  - fr: Mesurez deux volumes de jus pour un de riz, en complétant d’eau, et faites-le bouillir 5 min dans la marmite avant d’y verser le riz rincé.
    en: Measure two volumes of liquid to one of rice, making it up with water, and boil it in the pot for 5 min before adding the rinsed rice.
  - fr: Quand il affleure, couvrez d’un linge et du couvercle, bords relevés loin de la flamme, et laissez 22 min à feu très doux.
    en: When the grains show, cover with a cloth and the lid, folding the corners up away from the flame, and leave on very low heat for 22 min.
