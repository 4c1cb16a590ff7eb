title: {fr: Gaou, en: Gaou}
aliases: [gawu]
summary:
  fr: Larges beignets de haricot à l’huile d’arachide, le casse-croûte de fin d’après-midi.
  en: Wide, flat bean fritters cooked in peanut oil, the late-afternoon bite.
type: snack
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
advance:
  hours: 5
  fr: Concassez le niébé à sec et mettez-le à tremper.
  en: Crack the black-eyed beans dry and put them to soak.
art: {vessel: basket, plating: pile, toppings: [patty gold], finish: spice}
ingredients:
  - 250 g black_eyed_peas
  - 2 shallot
  - 140 ml water
  - 500 ml peanut_oil for_frying
  - 1 tsp chilli_powder optional
  - 0.75 tsp salt
steps:
  - fr: Brassez le niébé dans une bassine d’eau et écumez les peaux qui montent.
    en: Swirl the beans in a basin of water and skim off the skins that rise.
  - fr: Moulez-le très fin avec les échalotes et l’eau mesurée, salez et battez 6 min.
    en: Grind very fine with the shallots and measured water, season and beat for 6 min.
  - fr: Étirez des cuillerées de pâte en langues dans l’huile d’arachide à 175 °C et dorez 3 min par face et par fournée.
    en: Draw spoonfuls of batter into tongues in the peanut oil at 175 °C and brown for 3 min a side per batch.
  - fr: Coupez en morceaux et roulez dans le piment.
    en: Cut into pieces and roll in the chilli powder.
