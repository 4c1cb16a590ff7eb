title: {fr: Taros bouillis, en: Boiled taro}
summary:
  fr: De petits taros cuits dans leur peau, servis au village avec les légumes et le poisson fumé.
  en: Small taro corms cooked in their skins, served in the villages with vegetables and smoked fish.
type: side
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: beside, base: tubers grey}
ingredients:
  - 1.1 kg taro
  - 2 l water
  - 1 tsp salt
steps:
  - fr: Brossez les taros sous le robinet et mettez-les entiers dans l’eau froide avec le sel.
    en: Scrub the taro under the tap and put it whole into the cold water with the salt.
  - fr: Laissez bouillir 35 min, jusqu’à ce qu’une pique atteigne le cœur sans résistance. Ne les goûtez pas avant, ils irritent la bouche.
    en: Boil for 35 min, until a skewer reaches the middle with no resistance. Do not taste it sooner, as it irritates the mouth.
  - fr: Videz l’eau et faites glisser la peau dès que vous pouvez les tenir.
    en: Tip out the water and slip off the skins as soon as you can hold them.
