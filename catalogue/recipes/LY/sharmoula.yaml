title: {fr: Sharmoula libyenne, en: Libyan sharmoula}
aliases: [slata arabiya, sharmola, شرمولة]
summary:
  fr: Salade très juteuse de tomates écrasées et de concombre, où l’on trempe du pain pour déjeuner à la plage.
  en: A very juicy salad of crushed tomatoes and cucumber, with bread dunked in for lunch at the beach.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
starch: {side: ma-pain-rond, dish: {fr: Sharmoula libyenne, en: Libyan sharmoula}, alternatives: [dz-baguette]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: chunky red gold, toppings: [cucumber, onion purple, chilli green]}
ingredients:
  - 7 tomato | très mûres | very ripe
  - 1 cucumber | en petits dés | finely diced
  - 1 red_onion | haché | chopped
  - 1 green_chilli optional | haché | chopped
  - 4 sprig basil
  - 0.5 lemon
  - 4 tbsp olive_oil
  - 100 ml water | glacée | ice-cold
  - 450 g round_bread for_starch
  - salt
steps:
  - fr: Coupez les tomates dans un grand plat creux, salez-les et pressez-les à pleine main pour faire sortir le jus.
    en: Cut the tomatoes into a wide bowl, salt them and squeeze by the handful to release the juice.
  - fr: Ajoutez concombre, oignon, piment et basilic déchiré, puis l’eau et le jus de citron.
    en: Add the cucumber, onion, chilli and torn basil, then the water and lemon juice.
  - fr: Versez l’huile sans mélanger.
    en: Pour on the oil without stirring.
  - fr: Mangez tous au même plat, avec le pain.
    en: Eat from the one bowl, with the bread.
    for_starch: true
