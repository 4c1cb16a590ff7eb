title: {fr: Lentilles à la djiboutienne, en: Djiboutian lentils}
aliases: [adas]
summary:
  fr: Lentilles brunes à l’oignon rouge, au gingembre et au berbéré, un dîner bon marché que l’on sauce à la baguette.
  en: Brown lentils with red onion, ginger and berbere, a cheap supper mopped up with baguette.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Lentilles à la djiboutienne, en: Djiboutian lentils}, alternatives: [mu-riz-blanc, so-canjeero-nature]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans brown, toppings: [pepper green]}
ingredients:
  - 250 g lentils
  - 900 ml water
  - 2 red_onion | hachés | chopped
  - 1 green_pepper | en dés | diced
  - 2 tbsp ghee
  - 15 g ginger | râpé | grated
  - 2 clove garlic | pilé | crushed
  - 2 tsp berbere optional
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites tomber les oignons et le poivron 8 min dans le ghee, puis réveillez-y le gingembre, l’ail et le berbéré.
    en: Soften the onions and green pepper in the ghee for 8 min, then warm the ginger, garlic and berbere in it.
  - fr: Versez les lentilles rincées et l’eau. Laissez cuire 35 min, couvercle entrouvert.
    en: Tip in the rinsed lentils and the water. Cook for 35 min with the lid ajar.
  - fr: Salez quand elles sont tendres et donnez quelques coups de cuillère pour lier le jus.
    en: Add salt once they are tender and give a few beats of the spoon to bind the juices.
  - fr: Saucez avec la baguette.
    en: Mop up with the baguette.
    for_starch: true
