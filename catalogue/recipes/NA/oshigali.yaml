title: {fr: Oshigali, en: Oshigali}
aliases: [oshingali]
summary:
  fr: Purée de niébé pelé du Nord, mangée avec la pâte de mil ; une huile végétale y remplace l’huile de marula.
  en: A northern purée of skinned cowpeas, eaten with stiff millet; vegetable oil stands in for marula oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
starch: {side: na-oshifima, dish: {fr: Oshigali, en: Oshigali}, alternatives: [za-stywe-pap]}
advance:
  hours: 4
  fr: Couvrez le niébé d’eau pour décoller sa peau.
  en: Cover the black-eyed beans with water to loosen their skins.
art: {vessel: clay, plating: beside, base: ball grey, sauce: creamy cream gold}
ingredients:
  - 230 g black_eyed_peas
  - 750 ml water | pour le niébé | for the beans
  - 280 g millet_flour for_starch
  - 2 tbsp vegetable_oil
  - 850 ml water for_starch | pour l’oshifima | for the oshifima
  - salt
steps:
  - fr: Frottez le niébé entre vos mains sous l’eau et laissez partir les peaux qui flottent.
    en: Rub the black-eyed beans between your hands under water and pour off the floating skins.
  - fr: Faites-le bouillir fort 10 min dans l’eau, puis 35 min doucement. Salez et battez en purée.
    en: Boil them hard for 10 min in the water, then gently for 35 min. Season and beat to a purée.
  - fr: Pendant ce temps, cuisez la farine de mil 12 min dans son eau bouillante, en tournant, jusqu’à ce qu’elle forme un bloc.
    en: Meanwhile, cook the millet flour in its boiling water for 12 min, stirring, until it forms one lump.
    for_starch: true
  - fr: Creusez la purée et remplissez le creux d’huile.
    en: Hollow the purée and fill the dip with the oil.
