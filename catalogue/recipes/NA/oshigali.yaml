title: {fr: Oshigali, en: Oshigali}
aliases: [oshingali]
summary:
  fr: Purée de niébé pelé du Nord, mangée avec la pâte de mil ; une huile végétale y remplace l’huile de marula.
  en: A northern purée of skinned cowpeas, eaten with stiff millet; vegetable oil stands in for marula oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
advance:
  hours: 4
  fr: Couvrez le niébé d’eau pour décoller sa peau.
  en: Cover the black-eyed beans with water to loosen their skins.
art: {vessel: clay, plating: beside, base: ball grey, sauce: creamy cream gold}
ingredients:
  - 230 g black_eyed_peas
  - 1.6 l water
  - 280 g millet_flour
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Frottez le niébé entre vos mains sous l’eau et laissez partir les peaux qui flottent.
    en: Rub the black-eyed beans between your hands under water and pour off the floating skins.
  - fr: Faites-le bouillir fort 10 min dans un peu moins de la moitié de l’eau, puis 35 min doucement. Salez et battez en purée.
    en: Boil them hard for 10 min in just under half the water, then gently for 35 min. Season and beat to a purée.
  - fr: Dans l’eau qui reste, cuisez la farine de mil 12 min en tournant, jusqu’à ce qu’elle forme un bloc.
    en: In the water that is left, cook the millet flour for 12 min, stirring, until it forms one lump.
  - fr: Creusez la purée, remplissez le creux d’huile et puisez-y avec des bouchées de mil.
    en: Hollow the purée, fill the dip with the oil and scoop from it with pieces of millet.
