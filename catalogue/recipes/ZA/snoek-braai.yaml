title: {fr: Snoek grillé à l’abricot, en: Braaied snoek with apricot}
aliases: [snoek en patat]
summary:
  fr: Poisson grillé laqué d’abricot et d’ail, avec des patates douces, le festin de la côte ouest ; le thazard remplace ici le snoek.
  en: Fish glazed with apricot and garlic on the grid, with sweet potatoes, the West Coast’s feast; kingfish stands in for snoek here.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 60
festive: true
frequency: regional
keeps: 1
art: {vessel: board, plating: beside, base: tubers orange, toppings: [fish gold, lime yellow]}
ingredients:
  - 1.4 kg kingfish | ou snoek, ouvert à plat | or snoek, butterflied
  - 5 tbsp apricot_jam
  - 70 g butter
  - 4 clove garlic
  - 1 lemon
  - 1.4 kg sweet_potato
  - salt
steps:
  - fr: Cuisez les patates douces en papillotes 45 min au bord des braises.
    en: Bake the sweet potatoes in foil at the edge of the coals for 45 min.
  - fr: Pendant ce temps, faites fondre le beurre avec la confiture d’abricots, l’ail écrasé et le jus du citron. Séchez soigneusement le thazard et salez-le.
    en: Meanwhile, melt the butter with the apricot jam, crushed garlic and lemon juice. Dry the kingfish carefully and salt it.
  - fr: Pendant ce temps, grillez-le 12 min côté peau dans une grille double, en laquant la chair sans cesse.
    en: Meanwhile, grill it skin down in a hinged grid for 12 min, basting the flesh constantly.
  - fr: Retournez-le 3 min, juste pour le colorer ; il est cuit dès qu’il s’effeuille. Servez avec les patates ouvertes.
    en: Turn it over for 3 min, just to colour; it is done as soon as it flakes. Serve with the opened sweet potatoes.
