title: {fr: Dêguê au yaourt, en: Yoghurt dêguê}
aliases: [dèguè, deguê]
summary:
  fr: Grains de mil dans un yaourt sucré à boire, vendu glacé en sachet à la sortie des mosquées et des écoles.
  en: Millet grains in a sweet drinking yoghurt, sold ice-cold in bags outside mosques and schools.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: calabash, plating: pool, sauce: creamy cream, toppings: [ice], finish: spice}
ingredients:
  - 140 g millet_couscous
  - 500 g yoghurt
  - 100 g condensed_milk
  - 300 ml water
  - 1 pinch nutmeg
steps:
  - fr: Mouillez le couscous de mil avec la moitié de l’eau et cuisez-le 12 min à la vapeur. Égrenez-le sur un plateau.
    en: Wet the millet couscous with half the water and steam it for 12 min. Break it up on a tray.
  - fr: Fouettez le yaourt, le lait concentré sucré, la muscade et le reste d’eau, jusqu’à obtenir une texture à boire.
    en: Whisk the yoghurt, condensed milk, nutmeg and remaining water until thin enough to drink.
  - fr: Réfrigérez séparément 30 min et ne mélangez qu’au moment de servir, pour garder les grains fermes.
    en: Chill separately for 30 min and combine only when serving, to keep the grains firm.
