title: {fr: Brochettes de thon à la chermoula, en: Chermoula tuna skewers}
aliases: [pinchitos de poisson, qotban del hout, قطبان الحوت]
summary:
  fr: Cubes de thon marinés au persil, à l’ail et au paprika, vite grillés les soirs d’été sur la côte.
  en: Cubes of tuna marinated in parsley, garlic and paprika, quickly grilled on summer evenings by the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
goes_with: [ma-taktouka, ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Brochettes de thon à la chermoula, en: Chermoula tuna skewers}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: plate, plating: pile, toppings: [skewer tan, pepper green, lime yellow], finish: herbs}
ingredients:
  - 600 g fresh_tuna | en gros cubes | in large cubes
  - 2 green_pepper | en carrés | in squares
  - 0.5 bunch parsley
  - 3 clove garlic
  - 2 tsp paprika
  - 1 tsp cumin
  - 1 lemon
  - 3 tbsp olive_oil
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Hachez ensemble le persil et l’ail, puis détendez avec l’huile, le jus du citron, le paprika, le cumin et du sel. Mettez-en un tiers de côté.
    en: Chop the parsley and garlic together, then loosen with the oil, lemon juice, paprika, cumin and salt. Put a third of it aside.
  - fr: Laissez le thon 12 min dans le reste, puis embrochez-le en alternant avec le poivron.
    en: Leave the tuna in the rest for 12 min, then skewer it alternately with the green pepper.
  - fr: "Grillez 6 min en tout sur une grille brûlante : trop cuit, il devient sec."
    en: Grill for 6 min in all on a scorching rack; any longer and it dries out.
  - fr: Arrosez de la marinade réservée.
    en: Spoon the reserved marinade over the skewers.
  - fr: Servez sur le pain.
    en: Serve on the bread.
    for_starch: true
