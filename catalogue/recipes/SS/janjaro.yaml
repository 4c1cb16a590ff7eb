title: {fr: Janjaro, en: Janjaro}
aliases: [haricots rouges de Djouba, Juba red beans]
summary:
  fr: Haricots rouges à l’oignon et à la tomate, le repas bon marché des familles et des cantines de Djouba.
  en: Red beans with onion and tomato, the cheap meal of Juba’s homes and canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
starch: {side: ss-asida, dish: {fr: Janjaro, en: Janjaro}, alternatives: [et-dabo, tz-wali-mweupe]}
advance:
  hours: 8
  fr: Triez les haricots rouges et faites-les tremper depuis la veille.
  en: Pick over the kidney beans and soak them from the night before.
art: {vessel: enamel, plating: beside, base: ball, sauce: beans rust, toppings: [onion]}
ingredients:
  - 300 g kidney_beans
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 3 clove garlic | pilées | crushed
  - 1 tsp cumin
  - 3 tbsp vegetable_oil
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: "Jetez l’eau de trempage. Dans une eau neuve, donnez aux haricots 10 min de forte ébullition, puis 1 h de cuisson douce : ils doivent être crémeux à cœur."
    en: "Throw away the soaking water. In new water, boil the beans hard for 10 min, then cook gently for 1 h: they should be creamy inside."
  - fr: Dans une autre marmite, brunissez les oignons 8 min dans l’huile, puis faites-y tomber les tomates avec l’ail et le cumin.
    en: In another pot, brown the onions in the oil for 8 min, then cook down the tomatoes in it with the garlic and cumin.
  - fr: Ajoutez les haricots et assez de leur jus pour les baigner. Salez, écrasez-en une louche et laissez épaissir 15 min.
    en: Add the beans and enough of their liquid to bathe them. Season, mash a ladleful and thicken for 15 min.
  - fr: Pendant ce temps, battez la farine de maïs 12 min dans deux fois son volume d’eau bouillante et servez cette assida à côté.
    en: Meanwhile, beat the maize flour into twice its volume of boiling water for 12 min and serve this asida alongside.
    for_starch: true
