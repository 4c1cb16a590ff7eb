title: {fr: Chuko, en: Chuko}
aliases: [chiko, cukkoo]
summary:
  fr: Pâte dense d’orge grillée et de beurre épicé, cadeau oromo pour les noces et les longs voyages.
  en: A dense block of roasted barley and spiced butter, an Oromo gift for weddings and long journeys.
type: snack
servings: 8
minutes: 145
frequency: regional
occasions: [ceremony]
keeps: 7
art: {vessel: enamel, plating: pile, toppings: [square brown]}
ingredients:
  - 250 g barley_flour
  - 0.5 tsp cardamom | moulue | ground
  - 1 tsp berbere optional
  - 140 g niter_kibbeh
  - salt
steps:
  - fr: Faites brunir légèrement la farine d’orge dans une sauteuse sèche, 12 min en la retournant sans arrêt.
    en: Lightly brown the barley flour in a dry pan for 12 min, turning it without pause.
  - fr: Tamisez-la avec la cardamome, le berbéré et du sel.
    en: Sift it with the cardamom, berbere and salt.
  - fr: Versez-la peu à peu dans le niter kibbeh fondu, jusqu’à obtenir une texture de sable mouillé.
    en: Stir it gradually into the melted niter kibbeh, to the texture of wet sand.
  - fr: Tassez dans une boîte, laissez figer 2 h au frais et servez en petits carrés.
    en: Press into a box, set in the fridge for 2 h and serve in small squares.
