title: {fr: Pain d’Agege, en: Agege bread}
summary:
  fr: Pain blanc serré, doux et filant, que les Lagotiens déchirent à la main chaque matin.
  en: The dense, sweet, stretchy white loaf that Lagosians tear by hand every morning.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 200
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ng-akara]
art: {vessel: board, plating: pile, toppings: [bread_slice cream]}
ingredients:
  - 550 g wheat_flour | de force | strong
  - 60 g sugar
  - 1 sachet dried_yeast
  - 1 tsp salt
  - 320 ml water | tiède | lukewarm
  - 50 g margarine
steps:
  - fr: Pétrissez la farine, le sucre, la levure, le sel et l’eau 10 min, puis encore 10 min avec la margarine. Laissez lever 1 h 15.
    en: Knead the flour, sugar, yeast, salt and water for 10 min, then for another 10 min with the margarine. Leave to rise for 1 h 15.
  - fr: Étalez et repliez la pâte au rouleau à plusieurs reprises, jusqu’à ce qu’il ne reste aucune bulle ; c’est ce qui serre la mie.
    en: Roll out and fold the dough again and again, until not a bubble is left; this is what tightens the crumb.
  - fr: Enroulez-la, logez-la dans un moule graissé et laissez-la monter 50 min, presque jusqu’au bord.
    en: Roll it up, fit it into a greased tin and let it climb for 50 min, almost to the rim.
  - fr: Fermez d’un couvercle ou d’une plaque et enfournez 35 min à 180 °C (four préchauffé). Démoulez et laissez tiédir dans un torchon.
    en: Close with a lid or baking sheet and bake in a preheated oven at 180 °C for 35 min. Turn out and cool in a tea towel.
