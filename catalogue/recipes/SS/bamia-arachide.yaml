title: {fr: Gombos à la pâte d’arachide, en: Okra in peanut paste}
aliases: [bamia]
summary:
  fr: Gombos frais en rondelles, liés à la pâte d’arachide, une sauce sans viande de la saison des pluies.
  en: Sliced fresh okra bound with peanut paste, a meatless sauce of the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ss-asida, dish: {fr: Gombos à la pâte d’arachide, en: Okra in peanut paste}, alternatives: [sd-kisra, sd-asida]}
art: {vessel: enamel, plating: beside, base: ball, sauce: okra tan, toppings: [okra]}
ingredients:
  - 450 g okra | en fines rondelles | thinly sliced
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 pinch bicarbonate | à la place du sel de cendre | in place of ash lye
  - 100 g peanut_paste
  - 500 ml water
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Portez l’eau à ébullition avec l’oignon, les tomates et le bicarbonate. Ajoutez les gombos et cuisez 12 min à découvert.
    en: Bring the water to the boil with the onion, tomatoes and bicarbonate. Add the okra and cook uncovered for 12 min.
  - fr: Dans un bol, allongez la pâte d’arachide d’une louche de ce jus, puis versez-la dans la marmite.
    en: In a bowl, thin the peanut butter with a ladle of this liquid, then pour it into the pot.
  - fr: Salez et laissez mijoter 15 min en raclant le fond, jusqu’à ce que la sauce soit beige et filante.
    en: Season and simmer for 15 min, scraping the bottom, until the sauce is beige and stretchy.
  - fr: Pendant ce temps, faites épaissir la farine de maïs 12 min dans le double de son volume d’eau bouillante, en tournant fort. Trempez des bouchées de cette assida dans la sauce.
    en: Meanwhile, stir the maize flour into twice its volume of boiling water for 12 min, until stiff. Dip pieces of this asida in the sauce.
    for_starch: true
