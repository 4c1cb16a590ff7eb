title: {fr: Maïs et arachides bouillis, en: Boiled maize and peanuts}
aliases: [bokoun]
summary:
  fr: Grains de maïs et arachides cuits ensemble, croqués avec un éclat de coco au goûter.
  en: Maize kernels and peanuts boiled together, munched with a shard of coconut in the afternoon.
type: snack
servings: 6
minutes: 130
frequency: sometimes
keeps: 2
advance:
  hours: 12
  fr: Mettez le maïs sec à tremper la veille au soir.
  en: Put the dried maize to soak the evening before.
art: {vessel: calabash, plating: pool, base: beans yellow, toppings: [peanut, coconut]}
ingredients:
  - 280 g dried_maize
  - 140 g raw_peanuts
  - 200 g fresh_coconut
  - salt
steps:
  - fr: Faites bouillir le maïs 1 h 20 dans une grande quantité d’eau fraîche.
    en: Boil the maize in a large amount of fresh water for 1 h 20.
  - fr: Ajoutez les arachides avec leur peau rose, salez et continuez 40 min, jusqu’à ce que les grains éclatent.
    en: Add the peanuts in their pink skins, season and go on for 40 min, until the kernels burst.
  - fr: Égouttez et servez tiède, avec la noix de coco en morceaux.
    en: Drain and serve warm, with the coconut in pieces.
