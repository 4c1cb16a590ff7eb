title: {fr: Kota, en: Kota}
aliases: [sphatlo, spatlo]
summary:
  fr: Quart de pain creusé et rempli de frites, de saucisse, d’œuf et de fromage, le déjeuner de Soweto.
  en: A hollowed quarter loaf stacked with chips, sausage, egg and cheese, Soweto’s lunch.
type: main
meals: [lunch]
servings: 4
minutes: 50
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: beside, base: fries, toppings: [sandwich, sausage, poached_egg]}
ingredients:
  - 500 g sliced_bread | non tranché | uncut
  - 500 g potato
  - 4 pork_sausage | fumées | smoked
  - 4 egg
  - 4 processed_cheese | ou en tranches | or slices
  - 3 tbsp chutney | ou atchar | or atchar
  - 700 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites frire les pommes de terre en bâtons 10 min par fournée dans l’huile à 160 °C et salez-les. Plongez-y ensuite 6 min les saucisses entaillées.
    en: Fry the potatoes, cut into chips, in the oil at 160 °C for 10 min per batch and salt them. Then drop in the slashed sausages for 6 min.
  - fr: Cuisez les œufs au plat 3 min dans une poêle à peine graissée.
    en: Fry the eggs for 3 min in a barely greased pan.
  - fr: Partagez le pain en blocs, découpez un bouchon de mie dans chacun et tartinez le creux de chutney.
    en: Divide the bread into blocks, cut a plug of crumb from each and spread the hollow with the chutney.
  - fr: Tassez-y frites, fromage fondu, saucisse et œuf, et replacez le bouchon.
    en: Pack in the chips, processed cheese, sausage and egg, and put the plug back on.
