title: {fr: Boo, en: Boo}
aliases: [eboo]
summary:
  fr: Feuilles de niébé et gombos à la pâte de sésame, la sauce quotidienne de Gulu à Soroti.
  en: Cowpea leaves and okra in sesame paste, the daily sauce from Gulu to Soroti.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: enamel, plating: beside, base: ball brown, sauce: okra khaki, finish: sesame}
ingredients:
  - 350 g cowpea_leaves | ciselées | shredded
  - 150 g okra | émincés | sliced
  - 1.2 l water
  - 1 pinch bicarbonate
  - 240 g sorghum_flour
  - 80 g cassava_flour
  - 5 tbsp tahini | à la place de l’odii, pâte de sésame grillé | in place of odii, roasted sesame paste
  - salt
steps:
  - fr: Cuisez les feuilles de niébé et les gombos 18 min dans le tiers de l’eau, additionnée du bicarbonate et de sel.
    en: Cook the cowpea leaves and okra for 18 min in a third of the water, with the bicarbonate and salt added.
  - fr: Pendant ce temps, mêlez la farine de sorgho et la farine de manioc, et brassez-les 14 min dans le reste de l’eau bouillante, en pâte élastique.
    en: Meanwhile, mix the sorghum flour and cassava flour, and work them in the remaining boiling water for 14 min, to a stretchy dough.
  - fr: Retirez les feuilles du feu et battez-y le tahini jusqu’à ce que le jus devienne laiteux. Servez avec la pâte.
    en: Take the greens off the heat and beat in the tahini until the liquid turns milky. Serve with the dough.
