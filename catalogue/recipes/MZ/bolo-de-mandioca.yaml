title: {fr: Bolo de mandioca, en: Mozambican cassava cake}
summary:
  fr: Gâteau humide de manioc râpé et de coco, vendu en carrés pour le thé du matin ou de l’après-midi.
  en: A moist cake of grated cassava and coconut, sold in squares for morning or afternoon tea.
type: snack
meals: [breakfast]
servings: 10
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: leaf, plating: pile, toppings: [square gold, coconut]}
ingredients:
  - 850 g cassava
  - 250 ml coconut_milk
  - 60 g desiccated_coconut
  - 180 g sugar
  - 3 egg
  - 40 g butter | fondu | melted
steps:
  - fr: Épluchez le manioc, râpez-le en laissant la fibre centrale, et pressez-le fort dans un linge. Jetez le jus.
    en: Peel the cassava, grate it leaving the core behind, and squeeze it hard in a cloth. Discard the juice.
  - fr: Mélangez-le aux œufs, au sucre, au beurre, au lait de coco et à la noix de coco râpée.
    en: Mix it with the eggs, sugar, butter, coconut milk and desiccated coconut.
  - fr: Étalez sur trois doigts d’épaisseur au plus dans un plat chemisé et cuisez 55 min au four préchauffé à 180 °C, jusqu’à ce que l’intérieur soit translucide.
    en: Spread no more than three fingers deep in a lined dish and bake for 55 min in a preheated oven at 180 °C, until translucent inside.
  - fr: Découpez après 20 min de repos.
    en: Cut after a rest of 20 min.
