title: {fr: Tajine de congre aux raisins secs, en: Conger tagine with raisins}
aliases: [farkh bel basla ou zbib, طاجين الفرخ بالبصلة والزبيب]
summary:
  fr: Poisson sucré-salé aux oignons confits et à la cannelle, spécialité familiale de Safi et d’Essaouira.
  en: Sweet and savoury fish with jammy onions and cinnamon, a home speciality of Safi and Essaouira.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
starch: {side: ma-pain-rond, dish: {fr: Tajine de congre aux raisins secs, en: Conger tagine with raisins}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion caramel, toppings: [fish_steak, raisin]}
ingredients:
  - 700 g white_fish_fillet | congre, côté ventre | conger, from the belly end
  - 6 onion | émincés | sliced
  - 100 g raisins
  - 1 tsp ras_el_hanout
  - 1 tsp cinnamon
  - 1 pinch saffron
  - 1 tbsp honey
  - 4 tbsp olive_oil
  - 100 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Frottez le poisson de ras el-hanout, de safran et de sel, et réservez-le au réfrigérateur.
    en: Rub the fish with the ras el hanout, saffron and salt, and keep it in the fridge.
  - fr: Faites fondre les oignons 25 min dans l’huile, à couvert et à feu doux. Ajoutez les raisins secs, la cannelle et le miel et faites blondir 10 min.
    en: Soften the onions in the oil, covered, over low heat for 25 min. Add the raisins, cinnamon and honey and cook for 10 min until golden.
  - fr: Enfouissez le poisson dans les oignons, versez l’eau et cuisez 20 min à feu doux, jusqu’à ce qu’il soit nacré à cœur.
    en: Bury the fish in the onions, add the water and cook gently for 20 min, until pearly right through.
  - fr: À table, prenez garde aux arêtes.
    en: Watch out for bones as you eat.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
