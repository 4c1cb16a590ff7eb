title: {fr: Akpu, en: Akpu}
aliases: [fufu, cassava fufu, loi-loi, santana]
summary:
  fr: Foufou de manioc fermenté, dense et acidulé, que le Sud-Est sert avec ses sauces.
  en: Dense, sourish fermented cassava fufu, served with soups across the South-East.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 800 g cassava_dough
  - 300 ml water
steps:
  - fr: Malaxez la pâte de manioc avec l’eau dans une casserole à fond épais et retirez les fibres.
    en: Work the cassava dough with the water in a heavy pan and pick out any fibres.
  - fr: "Cuisez 20 min à feu moyen en la retournant sans arrêt, avec un peu d’eau si elle durcit : de blanc craie, elle doit devenir ivoire à cœur."
    en: "Cook over medium heat for 20 min, turning it constantly and adding a little water if it stiffens: it must go from chalk white to ivory right through."
  - fr: Laissez tiédir un instant et roulez l’akpu en portions, les mains humides.
    en: Let it cool a moment and roll the akpu into portions with damp hands.
