title: {fr: Boo, en: Boo}
aliases: [eboo]
summary:
  fr: Feuilles de niébé et gombos à la pâte de sésame, la sauce quotidienne de Gulu à Soroti.
  en: Cowpea leaves and okra in sesame paste, the daily sauce from Gulu to Soroti.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
freezes: true
starch: {side: ug-kalo, dish: {fr: Boo, en: Boo}, alternatives: [rw-ibijumba, ug-posho]}
art: {vessel: enamel, plating: beside, base: ball brown, sauce: okra khaki, finish: sesame}
ingredients:
  - 350 g cowpea_leaves | ciselées | shredded
  - 150 g okra | émincés | sliced
  - 400 ml water
  - 800 ml water for_starch | pour le kalo | for the kalo
  - 1 pinch bicarbonate
  - 240 g sorghum_flour for_starch
  - 80 g cassava_flour for_starch
  - 5 tbsp tahini | à la place de l’odii, pâte de sésame grillé | in place of odii, roasted sesame paste
  - salt
steps:
  - fr: Cuisez les feuilles de niébé et les gombos 18 min dans l’eau additionnée du bicarbonate et de sel.
    en: Cook the cowpea leaves and okra for 18 min in the water, with the bicarbonate and salt added.
  - fr: Pendant ce temps, mêlez la farine de sorgho et la farine de manioc, et brassez-les 14 min dans l’eau bouillante, en pâte élastique.
    en: Meanwhile, mix the sorghum flour and cassava flour, and work them in the boiling water for 14 min, to a stretchy dough.
    for_starch: true
  - fr: Retirez les feuilles du feu et battez-y le tahini jusqu’à ce que le jus devienne laiteux.
    en: Take the greens off the heat and beat in the tahini until the liquid turns milky.
