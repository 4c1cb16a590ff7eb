title: {fr: Salatat aswad, en: Salatat aswad}
aliases: [salata aswad be zabadi, سلطة أسود]
summary:
  fr: Aubergines poêlées, écrasées avec du yaourt et de l’arachide, sur tous les plateaux de fête.
  en: Fried aubergines mashed with yoghurt and peanut, on every celebration tray.
type: starter
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar, ceremony]
keeps: 2
art: {vessel: enamel, plating: pool, sauce: chunky tan, toppings: [chilli green, lime]}
ingredients:
  - 2 aubergine | pelées, en dés | peeled and diced
  - 4 tbsp vegetable_oil
  - 150 g yoghurt
  - 2 tbsp peanut_paste
  - 2 clove garlic | pilées | crushed
  - 1 lime
  - 1 green_chilli optional | émincé | sliced
  - salt
steps:
  - fr: Faites rissoler les aubergines 15 min dans l’huile, jusqu’à ce qu’elles soient brunes et molles. Laissez tiédir 10 min.
    en: Fry the aubergines in the oil for 15 min, until brown and soft. Cool for 10 min.
  - fr: Battez le yaourt, la pâte d’arachide, l’ail, le jus de citron vert et du sel.
    en: Beat together the yoghurt, peanut butter, garlic, lime juice and salt.
  - fr: Écrasez-y les aubergines en gardant des morceaux et parsemez de piment.
    en: Crush in the aubergines, leaving some lumps, and scatter with the chilli.
