title: {fr: Salade de thon au cumin, en: Tuna salad with cumin}
aliases: [salatet tuna, سلطة تونة]
summary:
  fr: Thon en boîte relevé d’oignon, de poivron et de citron vert, le souper sans cuisson que l’on mange avec du pain.
  en: Tinned tuna livened up with onion, green pepper and lime, the no-cook supper scooped up with bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
starch: {side: eg-pain-baladi, dish: {fr: Salade de thon au cumin, en: Tuna salad with cumin}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: minced beige, toppings: [pepper green, tomato, onion purple, lime], finish: spice}
ingredients:
  - 3 tin tinned_tuna
  - 1 red_onion
  - 1 green_pepper
  - 2 tomato
  - 2 lime
  - 1 tbsp vinegar
  - 1.5 tsp cumin
  - 1 tbsp vegetable_oil
  - 5 pita for_starch
  - salt
steps:
  - fr: Hachez l’oignon rouge, frottez-le avec le cumin, le vinaigre et du sel, et laissez-le s’adoucir 5 min.
    en: Chop the red onion, rub it with the cumin, vinegar and salt, and let it mellow for 5 min.
  - fr: Pendant ce temps, coupez le poivron et les tomates épépinées en tout petits dés.
    en: Meanwhile, cut the green pepper and deseeded tomatoes into tiny dice.
  - fr: Réunissez le tout avec le thon bien égoutté, l’huile et le jus des citrons verts, sans le réduire en purée.
    en: Toss everything with the well-drained tuna, the oil and the lime juice, without mashing it.
  - fr: Passez les pains pita quelques secondes sur la flamme et servez-vous-en comme de cuillères.
    en: Pass the pittas over the flame for a few seconds and use them as scoops.
    for_starch: true
