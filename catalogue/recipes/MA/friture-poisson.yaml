title: {fr: Friture de poisson, en: Moroccan mixed fried fish}
aliases: [hout mqli, hout makli, حوت مقلي]
summary:
  fr: Merlans, soles et calamars frits avec des poivrons, le déjeuner du dimanche au bord de la mer.
  en: Whiting, sole and squid fried with peppers, Sunday lunch beside the sea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
goes_with: [ma-salade-marocaine, ma-zaalouk, ma-frites]
starch: {side: ma-pain-rond, dish: {fr: Friture de poisson, en: Moroccan mixed fried fish}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: plate, plating: pile, sauce: smooth red, toppings: [small_fish gold, ring gold, pepper green, lime yellow]}
ingredients:
  - 300 g white_fish_fillet | merlan | whiting
  - 400 g sole | petites, pelées | small, skinned
  - 300 g squid | en anneaux | in rings
  - 2 green_pepper | en quartiers | quartered
  - 2 tomato
  - 1 tsp harissa optional
  - 2 tsp cumin
  - 100 g wheat_flour
  - 750 ml vegetable_oil for_frying
  - 1 lemon
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Râpez les tomates et relevez-les de harissa et de sel pour faire une sauce crue.
    en: Grate the tomatoes and spike them with the harissa and salt to make a raw sauce.
  - fr: Épongez le merlan, les soles et les calamars, assaisonnez-les de cumin et de sel et secouez-les dans la farine.
    en: Blot the whiting, sole and squid, season with the cumin and salt and shake them in the flour.
  - fr: Dans l’huile à 180 °C, faites frire les poivrons bien secs 4 min, puis les poissons 5 min par fournée, et enfin les calamars 2 min, sans surcharger le bain.
    en: In the oil at 180 °C, fry the well-dried green peppers for 4 min, then the fish for 5 min per batch and lastly the squid for 2 min, without crowding the pan.
  - fr: Entassez le tout sur du papier. Servez aussitôt avec le citron et la sauce.
    en: Heap it all on paper. Serve straight away with the lemon and sauce.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
