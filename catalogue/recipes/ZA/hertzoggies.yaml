title: {fr: Hertzoggies, en: Hertzoggies}
aliases: [Hertzog koekies]
summary:
  fr: Tartelettes à l’abricot sous une meringue de coco, pour le thé et les tables de l’Aïd.
  en: Apricot tartlets under coconut meringue, for teatime and Eid tables.
type: dessert
servings: 8
minutes: 55
frequency: sometimes
occasions: [eid_fitr]
keeps: 5
freezes: true
art: {vessel: clay, plating: pile, toppings: [biscuit cream, coconut]}
ingredients:
  - 200 g wheat_flour
  - 1 tsp baking_powder
  - 100 g butter
  - 150 g sugar
  - 2 egg | blancs et jaunes séparés | separated
  - 6 tbsp apricot_jam
  - 100 g desiccated_coconut
steps:
  - fr: Faites une pâte avec la farine, la levure chimique, le beurre, les jaunes d’œufs, le cinquième du sucre et quelques gouttes d’eau.
    en: Make a dough from the flour, baking powder, butter, egg yolks, a fifth of the sugar and a few drops of water.
  - fr: Étalez-la mince, foncez-en de petits moules et déposez un peu de confiture d’abricots dans chacun.
    en: Roll it thin, line small tins and put a little apricot jam in each.
  - fr: Montez les blancs avec le reste du sucre, incorporez la noix de coco râpée et recouvrez entièrement la confiture.
    en: Whip the whites with the remaining sugar, fold in the desiccated coconut and cover the jam completely.
  - fr: Enfournez 20 min à 180 °C (four préchauffé), jusqu’à ce que les pointes blondissent.
    en: Bake in a preheated oven at 180 °C for 20 min, until the peaks turn golden.
