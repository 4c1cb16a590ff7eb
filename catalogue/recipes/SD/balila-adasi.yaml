title: {fr: Balila adassi, en: Balila adasi}
aliases: [baleela, بليلة عدسي]
summary:
  fr: Pois d’Angole bouillis, mangés à la poignée avec des dattes à la rupture du jeûne du ramadan.
  en: Boiled pigeon peas, eaten by the handful with dates to break the Ramadan fast.
type: snack
servings: 6
minutes: 70
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Mettez les pois d’Angole dans l’eau dès le matin.
  en: Put the pigeon peas in water first thing in the morning.
art: {vessel: calabash, plating: crown, base: beans tan, toppings: [date]}
ingredients:
  - 250 g pigeon_peas
  - 1 tbsp sesame_oil | non grillé | untoasted
  - 12 dates
  - salt
steps:
  - fr: Rincez les pois d’Angole, recouvrez-les d’eau fraîche et faites-les bouillir à feu vif 10 min.
    en: Rinse the pigeon peas, cover with fresh water and boil over high heat for 10 min.
  - fr: Poursuivez 50 min à feu modéré, jusqu’à ce qu’ils soient farineux mais entiers ; salez à la fin.
    en: Continue over moderate heat for 50 min, until floury but whole; season at the end.
  - fr: Égouttez, lustrez d’huile de sésame et servez tiède avec les dattes.
    en: Drain, drizzle with the sesame oil and serve warm with the dates.
