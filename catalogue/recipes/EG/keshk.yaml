title: {fr: Kechk almaz, en: Keshk almaz}
aliases: [kishk bel firakh, كشك ألماظ]
summary:
  fr: Velouté épais de yaourt et de bouillon de poulet, couvert d’oignons frits, servi tiède au déjeuner.
  en: A thick savoury pudding of yoghurt and chicken broth under fried onions, served warm at lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
starch: {side: eg-pain-baladi, dish: {fr: Kechk almaz, en: Keshk almaz}, alternatives: [eg-roz-bil-shareya]}
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [onion brown, meat beige]}
ingredients:
  - 400 g chicken_breast
  - 300 g yoghurt
  - 80 g wheat_flour
  - 3 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 3 cardamom | gousses | pods
  - 750 ml water
  - 3 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Fouettez le yaourt avec la farine et laissez reposer 30 min.
    en: Beat the yoghurt smooth with the flour and let it stand for 30 min.
  - fr: Pendant ce temps, pochez le poulet 20 min dans l’eau salée avec la cardamome, jusqu’à ce qu’il soit cuit à cœur, et faites frire les oignons dans l’huile jusqu’à ce qu’ils brunissent.
    en: Meanwhile, poach the chicken in the salted water with the cardamom for 20 min, until cooked through, and fry the onions brown in the oil.
  - fr: Fouettez le yaourt dans le bouillon filtré et tournez 10 min à feu doux, jusqu’à ce que le fouet laisse une trace.
    en: Whisk the yoghurt into the strained broth and stir over low heat for 10 min, until thick enough to hold a trail.
  - fr: Incorporez le poulet effiloché et la moitié des oignons, puis semez les autres dessus.
    en: Fold in the shredded chicken and half the onions, then scatter the rest on top.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
