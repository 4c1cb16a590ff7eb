title: {fr: Koose dans le pain, en: Koose in bread}
aliases: [koose, kose]
summary:
  fr: Beignets de niébé au gingembre, pressés dans du pain de mie chez la marchande de koko.
  en: Gingery bean fritters, pressed into soft bread at the koko seller’s stall.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [gh-hausa-koko]
advance:
  hours: 4
  fr: Laissez le niébé gonfler dans de l’eau froide.
  en: Leave the black-eyed beans to plump up in cold water.
art: {vessel: enamel, plating: pile, toppings: [patty caramel, bread_slice]}
ingredients:
  - 200 g black_eyed_peas
  - 1 onion
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 120 ml water
  - 500 ml vegetable_oil for_frying
  - 4 slice sliced_bread
  - 0.5 tsp salt
steps:
  - fr: Frottez les haricots pour ôter le plus gros des peaux et mixez-les avec l’eau, le gingembre et le piment.
    en: Rub most of the skins off the beans and blend them with the water, ginger and Scotch bonnet.
  - fr: Battez 5 min pour alléger la pâte, puis ajoutez l’oignon haché et du sel.
    en: Beat for 5 min to lighten the batter, then add the chopped onion and salt.
  - fr: Faites frire de larges cuillerées 6 min par fournée dans l’huile à 170 °C, jusqu’à ce qu’elles soient cuites au centre. Égouttez bien.
    en: Fry broad spoonfuls in the oil at 170 °C for 6 min per batch, until cooked in the centre. Drain well.
  - fr: Pliez le pain de mie autour des beignets chauds et appuyez.
    en: Fold the sliced bread round the hot fritters and press.
