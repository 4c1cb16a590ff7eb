title: {fr: Malva pudding, en: Malva pudding}
aliases: [malvapoeding]
summary:
  fr: Gâteau spongieux à l’abricot, gorgé de crème chaude, qui clôt le déjeuner du dimanche.
  en: A spongy apricot pudding soaked in hot cream that closes Sunday lunch.
type: dessert
servings: 8
minutes: 65
festive: true
frequency: sometimes
occasions: [christmas]
keeps: 3
freezes: true
art: {vessel: clay, plating: pool, base: bake brown, finish: syrup}
ingredients:
  - 160 g wheat_flour
  - 260 g sugar
  - 1 egg
  - 2 tbsp apricot_jam
  - 1 tsp bicarbonate
  - 2 tsp vinegar
  - 220 ml milk
  - 90 g butter
  - 200 ml cream
  - 80 ml water
steps:
  - fr: Battez l’œuf, la confiture d’abricots et les deux tiers du sucre. Ajoutez le vinaigre et le quart du beurre, fondu, puis la farine, le bicarbonate et le lait.
    en: Beat the egg, apricot jam and two-thirds of the sugar. Add the vinegar and a quarter of the butter, melted, then the flour, bicarbonate and milk.
  - fr: Cuisez 40 min au four préchauffé à 180 °C dans un plat profond, jusqu’à obtenir un brun soutenu.
    en: Bake in a deep dish in a preheated oven at 180 °C for 40 min, until richly brown.
  - fr: Pendant ce temps, chauffez la crème et l’eau avec le reste du beurre et du sucre.
    en: Meanwhile, heat the cream and water with the remaining butter and sugar.
  - fr: Piquez le gâteau brûlant, versez la sauce en plusieurs fois et laissez-le boire 10 min.
    en: Prick the hot pudding, pour the sauce on in stages and let it soak in for 10 min.
