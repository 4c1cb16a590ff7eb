title: {fr: Osban libyen, en: Libyan usban}
aliases: [usban, osbane, عصبان]
summary:
  fr: Farce de riz, de foie et d’herbes fraîches cousue dans la panse, pochée puis dorée pour l’Aïd.
  en: Rice, liver and fresh herbs sewn into tripe, poached and then browned for Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 200
festive: true
frequency: sometimes
occasions: [eid_adha, ceremony]
keeps: 1
freezes: true
art: {vessel: enamel, plating: pile, toppings: [sausage tan, lime yellow], finish: herbs}
ingredients:
  - 800 g tripe | panse de mouton blanchie | blanched sheep’s stomach
  - 400 g short_grain_rice
  - 250 g lamb_liver | en tout petits dés | very finely diced
  - 250 g minced_lamb
  - 1 bunch spring_onion
  - 2 bunch parsley
  - 1 bunch fresh_coriander
  - 0.5 bunch basil
  - 3 tbsp tomato_paste
  - 1 tbsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp chilli_powder optional
  - 4 tbsp olive_oil
  - 2 tsp salt
steps:
  - fr: Hachez oignons nouveaux, persil, coriandre et basilic. Mêlez-les au riz lavé, au foie, à l’agneau haché, au concentré de tomate, au baharat, au piment, au sel et à la moitié de l’huile.
    en: Chop the spring onions, parsley, coriander and basil. Mix with the washed rice, liver, minced lamb, tomato purée, baharat, chilli powder, salt and half the oil.
  - fr: Cousez les tripes en fourreaux allongés. Remplissez-les aux deux tiers seulement, car le riz gonfle, et fermez-les.
    en: Sew the tripe into long sleeves. Fill them only two thirds full, as the rice swells, and close them.
  - fr: Plongez-les dans une grande eau frémissante, piquez-les à l’aiguille et cuisez 2 h, jusqu’à ce que l’enveloppe soit tendre.
    en: Lower into plenty of simmering water, prick with a needle and cook for 2 h, until the casing is tender.
  - fr: Séchez-les, dorez-les 8 min dans le reste d’huile, ôtez les fils et tranchez épais.
    en: Dry them, brown in the remaining oil for 8 min, remove the threads and slice thickly.
