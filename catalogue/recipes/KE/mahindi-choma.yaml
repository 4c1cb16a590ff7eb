title: {fr: Mahindi choma, en: Mahindi choma}
summary:
  fr: Maïs grillé au bord de la route et frotté de citron pimenté, en rentrant du travail.
  en: Maize roasted by the roadside and rubbed with chilli and lime on the way home from work.
type: snack
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [corn, lime], finish: spice}
ingredients:
  - 4 corn_cob
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp salt
  - 1 lime
steps:
  - fr: Effeuillez les épis de maïs et grillez-les 15 min sur la braise, en les tournant dès que les grains crépitent.
    en: Husk the corn cobs and roast over coals for 15 min, turning whenever the kernels crackle.
  - fr: Mélangez le piment en poudre et le sel dans une soucoupe.
    en: Mix the chilli powder and salt in a saucer.
  - fr: Trempez-y le citron vert coupé et frottez-en les épis brûlants, tenus dans une de leurs feuilles.
    en: Dip the cut lime in it and rub along the hot cobs, held in one of their husks.
