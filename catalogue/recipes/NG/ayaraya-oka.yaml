title: {fr: Ayaraya oka, en: Ayaraya oka}
summary:
  fr: Maïs broyé cuit à la vapeur et mêlé de pois d’Angole, spécialité des marchés de Nsukka.
  en: Crushed, steamed corn tossed with pigeon peas, a speciality of Nsukka’s markets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 2
advance:
  hours: 8
  fr: Couvrez les pois d’Angole d’eau froide et laissez-les gonfler.
  en: Cover the pigeon peas with cold water and leave them to swell.
art: {vessel: enamel, plating: crown, base: couscous gold, toppings: [beans brown, leaves, onion]}
ingredients:
  - 220 g pigeon_peas
  - 4 corn_cob | bien mûrs | fully mature
  - 150 g amaranth_leaves | hachées | chopped
  - 2 onion
  - 1 scotch_bonnet optional
  - 40 g ugba
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Changez l’eau des pois d’Angole, donnez-leur 10 min de gros bouillons et laissez-les s’attendrir 1 h 10.
    en: Change the pigeon peas’ water, boil them hard for 10 min and let them soften for 1 h 10.
  - fr: Pendant ce temps, égrenez le maïs et broyez-le sans eau en grosse semoule humide. Mêlez-y l’amarante et cuisez 30 min à la vapeur dans un linge.
    en: Meanwhile, strip the corn cobs and grind the kernels, without water, to damp coarse crumbs. Mix in the amaranth leaves and steam in a cloth for 30 min.
  - fr: Faites revenir 5 min dans l’huile de palme les oignons émincés, le piment pilé et l’ugba.
    en: Fry the sliced onions, pounded Scotch bonnet and ugba in the palm oil for 5 min.
  - fr: Émiettez-y le maïs, ajoutez les pois égouttés, salez et retournez jusqu’à ce que tout soit jaune et friable.
    en: Crumble in the corn, add the drained peas, season and toss until everything is yellow and crumbly.
