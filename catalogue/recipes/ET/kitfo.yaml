title: {fr: Kitfo cuit, en: Cooked kitfo}
aliases: [kitfo, ketfo, yebesele kitfo]
summary:
  fr: Le bœuf haché au beurre épicé des Gouragués pour la fête de Meskel, souvent mangé cru, ici dans sa version cuite.
  en: The Gurage minced beef in spiced butter made for Meskel, often eaten raw, here in its cooked form.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 0
starch: {side: et-injera-achetee, dish: {fr: Kitfo cuit, en: Cooked kitfo}, alternatives: [et-injera]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: minced brown gold, toppings: [cheese], finish: herbs}
ingredients:
  - 250 g kale
  - 500 g beef_steak | très maigre | very lean
  - 5 tbsp niter_kibbeh
  - 2 tsp mitmita
  - 0.5 tsp cardamom | moulue | ground
  - 200 g fresh_cheese
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites bouillir le chou kale 12 min, pressez-le et hachez-le menu.
    en: Boil the kale for 12 min, squeeze it dry and chop it very small.
  - fr: Pendant ce temps, ôtez les nerfs du bœuf et hachez-le très finement au couteau.
    en: Meanwhile, trim all sinew from the beef and mince it very finely with a knife.
  - fr: Faites fondre le niter kibbeh à feu doux avec le mitmita, la cardamome et du sel. Mêlez-en une cuillerée au chou.
    en: Melt the niter kibbeh over low heat with the mitmita, cardamom and salt. Work a spoonful into the kale.
  - fr: Tournez la viande dans le reste 6 min à feu moyen, jusqu’à ce qu’elle ne soit plus rosée, sans la rissoler.
    en: Turn the meat in the rest over medium heat for 6 min, until no longer pink but not browned.
  - fr: Servez aussitôt, entouré du chou et du fromage frais égoutté.
    en: Serve at once, flanked by the kale and the drained fresh cheese.
  - fr: Présentez les injeras en rouleaux.
    en: Offer the injera in rolls.
    for_starch: true
