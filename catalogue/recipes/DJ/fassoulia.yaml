title: {fr: Haricots blancs à la poêle, en: Pan-fried white beans}
aliases: [fassoulia, fasoulia]
summary:
  fr: Haricots blancs poêlés à la tomate, à la manière yéménite, que l’on sauce à la baguette matin ou soir.
  en: White beans fried with tomato in the Yemeni way, mopped up with baguette morning or night.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 3
freezes: true
goes_with: [dj-the-au-lait]
starch: {side: sn-pain, dish: {fr: Haricots blancs à la poêle, en: Pan-fried white beans}, alternatives: [so-kimis]}
art: {vessel: skillet, plating: beside, base: baguette, sauce: beans orange, toppings: [chilli green]}
ingredients:
  - 1 onion | haché | chopped
  - 1 green_chilli optional | haché | chopped
  - 2 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - 1.5 tsp xawaash
  - 2 tin tinned_white_beans | égouttés | drained
  - 100 ml water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites griller l’oignon et le piment vert dans l’huile très chaude, 3 min, puis ajoutez les tomates et le xawaash.
    en: Scorch the onion and green chilli in very hot oil for 3 min, then add the tomatoes and xawaash.
  - fr: Au bout de 4 min, versez les haricots blancs et l’eau, salez et écrasez-en le tiers.
    en: After 4 min, tip in the white beans and water, season and crush a third of them.
  - fr: Laissez accrocher légèrement 6 min, raclez le fond et servez dans la poêle.
    en: Let them catch slightly for 6 min, scrape up the base and serve from the pan.
  - fr: Saucez avec la baguette.
    en: Mop up with the baguette.
    for_starch: true
