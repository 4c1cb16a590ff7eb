title: {fr: Bananes vertes bouillies, en: Boiled green bananas}
aliases: [banana cozida]
summary:
  fr: Bananes vertes cuites à l’eau, qui tiennent lieu de pain auprès du poisson dans les îles.
  en: Green bananas cooked in water, which stand in for bread beside fish in the islands.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pile, toppings: [whole_plantain cream]}
ingredients:
  - 9 green_banana
  - salt
steps:
  - fr: Coupez les bouts des bananes vertes et fendez leur peau sur toute la longueur.
    en: Cut the tips off the green bananas and slit their skins from end to end.
  - fr: Faites-les bouillir 25 min dans de l’eau salée, jusqu’à ce qu’une fourchette atteigne le centre.
    en: Boil them in salted water for 25 min, until a fork reaches the centre.
  - fr: Égouttez-les et faites glisser la peau, qui s’ouvre d’elle-même.
    en: Drain and slip off the skins, which open by themselves.
