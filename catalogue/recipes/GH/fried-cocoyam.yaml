title: {fr: Taro frit, en: Fried taro}
aliases: [kooko, brobbey]
summary:
  fr: Tranches de taro croustillantes au cœur fondant, vendues l’après-midi avec une cuillerée de shito.
  en: Crisp slices of taro with a melting centre, sold in the afternoon with a spoonful of shito.
type: snack
servings: 4
minutes: 60
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, sauce: smooth dark_brown, toppings: [cassava beige]}
ingredients:
  - 800 g taro
  - 600 ml vegetable_oil for_frying
  - 2 tbsp shito optional
  - salt
steps:
  - fr: Pelez le taro avec des gants, car il irrite la peau, et faites-le bouillir entier 20 min à l’eau salée.
    en: Peel the taro wearing gloves, as it irritates the skin, and boil it whole in salted water for 20 min.
  - fr: Laissez-le sécher 10 min, puis coupez-le en tranches d’un doigt.
    en: Let it dry for 10 min, then cut into finger-thick slices.
  - fr: Faites-les frire 7 min par fournée dans l’huile à 180 °C et servez avec le shito.
    en: Fry in the oil at 180 °C for 7 min per batch and serve with the shito.
