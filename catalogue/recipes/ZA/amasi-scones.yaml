title: {fr: Scones à l’amasi, en: Amasi scones}
aliases: [dikuku, amakhekhe]
summary:
  fr: Scones sucrés et dorés, cuits par seaux pour le thé du matin des mariages et des veillées.
  en: Sweet golden scones, baked by the bucket for morning tea at weddings and vigils.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 35
frequency: sometimes
occasions: [ceremony]
keeps: 4
freezes: true
goes_with: [za-rooibos]
art: {vessel: enamel, plating: pile, toppings: [biscuit gold]}
ingredients:
  - 450 g wheat_flour
  - 4 tsp baking_powder
  - 100 g sugar
  - 120 g margarine
  - 200 ml soured_milk
  - 2 egg
  - 1 tsp vanilla_extract
steps:
  - fr: Sablez la margarine avec la farine, la levure chimique et le sucre.
    en: Rub the margarine into the flour, baking powder and sugar.
  - fr: Battez les œufs, gardez-en un peu pour dorer et ajoutez le reste avec le lait caillé et la vanille. Rassemblez sans pétrir.
    en: Beat the eggs, save a little for glazing and add the rest with the soured milk and vanilla. Bring together without kneading.
  - fr: Aplatissez à l’épaisseur d’un pouce, découpez à l’emporte-pièce cannelé et badigeonnez le dessus.
    en: Pat out thumb-thick, stamp with a fluted cutter and brush the tops.
  - fr: Cuisez 16 min au four préchauffé à 190 °C, jusqu’à ce qu’ils soient levés et brillants.
    en: Bake in a preheated oven at 190 °C for 16 min, until risen and shiny.
