title: {fr: Nhopi, en: Nhopi}
summary:
  fr: Purée de potiron à l’arachide, douce et épaisse, mangée le matin au temps des récoltes.
  en: Pumpkin mashed with peanut butter, thick and sweet, eaten in the morning at harvest time.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: pool, base: mash orange, toppings: [peanut]}
ingredients:
  - 1.2 kg pumpkin
  - 350 ml water
  - 60 g maize_flour
  - 4 tbsp peanut_paste
  - 1 tbsp sugar
steps:
  - fr: Débitez le potiron épluché en dés et faites-le fondre 18 min dans l’eau, à couvert.
    en: Cut the peeled pumpkin into dice and cook it soft in the water, covered, for 18 min.
  - fr: Écrasez-le dans son jus, versez la farine de maïs en pluie et tournez 10 min à feu doux.
    en: Mash it in its liquid, sprinkle in the maize flour and stir over low heat for 10 min.
  - fr: Battez avec la pâte d’arachide et le sucre jusqu’à ce que la couleur soit unie. Servez chaud ou froid.
    en: Beat in the peanut butter and sugar until the colour is even. Serve hot or cold.
