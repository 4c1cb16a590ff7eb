title: {fr: Nduma, en: Nduma}
aliases: [arrowroots]
summary:
  fr: Taro bouilli puis passé à la poêle avec de l’oignon, le petit-déjeuner du centre du Kenya.
  en: Taro boiled, then turned in the pan with onion, the breakfast of central Kenya.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
goes_with: [ke-chai]
art: {vessel: enamel, plating: pile, toppings: [potato grey, onion]}
ingredients:
  - 900 g taro
  - 1 red_onion | en rondelles | in rings
  - 1.5 tbsp vegetable_oil
  - salt
steps:
  - fr: Pelez le taro avec des gants, car il irrite cru, et coupez-le en tranches épaisses.
    en: Peel the taro wearing gloves, as it irritates when raw, and cut into thick slices.
  - fr: Faites-le bouillir 35 min à l’eau salée, jusqu’à ce qu’il soit farineux à cœur, et égouttez.
    en: Boil in salted water for 35 min, until floury to the centre, and drain.
  - fr: Dorez l’oignon 3 min dans l’huile, puis les tranches 2 min par face.
    en: Brown the onion in the oil for 3 min, then the slices for 2 min a side.
