title: {fr: Qumbe, en: Qumbe}
aliases: [kashaato, gashaato]
summary:
  fr: Carrés de noix de coco à la cardamome, la friandise des enfants de la côte.
  en: Coconut and cardamom squares, the treat of children on the coast.
type: dessert
servings: 10
minutes: 85
frequency: sometimes
keeps: 7
art: {vessel: clay, plating: pile, toppings: [square cream, coconut]}
ingredients:
  - 200 g desiccated_coconut
  - 240 g sugar
  - 180 ml milk
  - 1 tsp cardamom | moulue | ground
steps:
  - fr: Faites bouillir le sucre et le lait 8 min, jusqu’à ce qu’une goutte refroidie fasse un fil.
    en: Boil the sugar and milk for 8 min, until a cooled drop pulls into a thread.
  - fr: Ajoutez la noix de coco et la cardamome et remuez 5 min, le temps que le mélange fasse bloc.
    en: Add the coconut and cardamom and stir for 5 min, until it gathers into a lump.
  - fr: Pressez sur 2 cm dans un moule chemisé, marquez les parts et laissez durcir 1 h.
    en: Press 2 cm deep into a lined tin, mark the pieces and leave to harden for 1 h.
