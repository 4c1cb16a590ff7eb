title: {fr: Candy cakes, en: Candy cakes}
aliases: [chikenduza]
summary:
  fr: Gros gâteaux levés au glaçage rose, la gourmandise des boulangeries de quartier.
  en: Big yeasted cakes with pink icing, the treat of township bakeries.
type: dessert
servings: 8
minutes: 120
frequency: rare
keeps: 3
freezes: true
art: {vessel: plate, plating: pile, toppings: [bun pink]}
ingredients:
  - 70 g butter | mou | soft
  - 120 g sugar
  - 1 egg
  - 160 ml milk | tiède | lukewarm
  - 1 sachet dried_yeast
  - 300 g wheat_flour
  - 120 g icing_sugar
  - 20 g beetroot | pelée, pour la couleur | peeled, for colour
steps:
  - fr: Battez le beurre et le sucre, puis ajoutez l’œuf, le lait, la levure et la farine, en pâte épaisse et collante.
    en: Beat the butter and sugar, then add the egg, milk, yeast and flour to make a thick, sticky dough.
  - fr: Répartissez dans de grands moules à muffins et laissez gonfler 1 h.
    en: Divide between large muffin cups and leave to swell for 1 h.
  - fr: Cuisez 25 min au four préchauffé à 180 °C, jusqu’à ce que les dômes soient fermes, et laissez refroidir 20 min.
    en: Bake in a preheated oven at 180 °C for 25 min, until the domes are firm, and cool for 20 min.
  - fr: Pressez la betterave râpée sur le sucre glace, détendez de quelques gouttes d’eau et coiffez-en les gâteaux.
    en: Squeeze the grated beetroot over the icing sugar, loosen with a few drops of water and cap the cakes with it.
