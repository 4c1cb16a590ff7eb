title: {fr: Accras de macabo, en: Cocoyam fritters}
aliases: [beignets de macabo, accra coco]
summary:
  fr: Beignets salés de macabo râpé, hérissés et croustillants, pour l’apéritif ou le goûter.
  en: Spiky, crisp fritters of grated cocoyam, for drinks or an afternoon snack.
type: snack
servings: 4
minutes: 75
frequency: sometimes
keeps: 0
goes_with: [cm-sauce-piment]
art: {vessel: enamel, plating: pile, toppings: [fritter tan, chilli], finish: herbs}
ingredients:
  - 600 g cocoyam
  - 0.5 onion
  - 2 clove garlic
  - 0.5 scotch_bonnet optional
  - 6 sprig parsley
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Protégez vos mains, pelez le macabo et râpez-le sur la face fine de la râpe.
    en: Protect your hands, peel the cocoyam and grate it on the fine side of the grater.
  - fr: Ajoutez l’oignon, l’ail, le piment et le persil hachés, puis le sel, et battez pour aérer. Ne goûtez pas la pâte crue, qui irrite la gorge.
    en: Add the chopped onion, garlic, Scotch bonnet and parsley, then the salt, and beat to lighten. Do not taste the raw batter, which irritates the throat.
  - fr: Faites frire doucement de petites cuillerées aplaties dans l’huile à 140 °C pendant 17 min par fournée, pour les cuire à cœur sans les colorer.
    en: Cook small flattened spoonfuls in the oil at 140 °C for 17 min per batch, so they cook through without colouring.
  - fr: Sortez-les, chauffez l’huile à 185 °C et replongez-les 3 min par fournée pour les rendre croustillants. Égouttez bien.
    en: Lift them out, heat the oil to 185 °C and return them for 3 min per batch to crisp. Drain well.
