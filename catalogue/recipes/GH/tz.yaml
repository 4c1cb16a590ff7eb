title: {fr: Tuo zaafi, en: Tuo zaafi}
aliases: [diehuo, saab]
summary:
  fr: La pâte tendre et sans sel du Nord, de maïs et d’un peu de manioc, que tout le monde appelle TZ.
  en: The soft, unsalted northern dumpling of maize and a little cassava that everyone calls TZ.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball white}
ingredients:
  - 270 g maize_flour
  - 80 g cassava_flour
  - 1.5 l water
steps:
  - fr: Préparez une bouillie avec l’eau et la moitié de la farine de maïs, délayée à froid. Après 10 min d’ébullition, réservez-en un grand bol.
    en: Make a porridge from the water and half the maize flour, slaked cold. After 10 min of boiling, save a large bowl of it.
  - fr: Battez dans la marmite le reste du maïs et la farine de manioc, puis détendez avec la bouillie réservée, pendant 15 min à feu doux.
    en: Beat the remaining maize and the cassava flour into the pot, then slacken with the saved porridge, for 15 min on low heat.
  - fr: "Servez à la louche : le TZ reste plus mou que le banku."
    en: "Serve by the ladle: TZ stays softer than banku."
