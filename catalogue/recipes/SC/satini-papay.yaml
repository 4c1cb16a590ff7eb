title: {fr: Satini papay, en: Green papaya satini}
aliases: [chatini de papaye]
summary:
  fr: Papaye verte râpée, à peine sautée avec oignon et citron vert, qui accompagne chaque cari.
  en: Grated green papaya, barely fried with onion and lime, that goes with every curry.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, base: noodles light_green, toppings: [chilli, lime]}
ingredients:
  - 500 g green_papaya
  - 1 onion | émincé fin | thinly sliced
  - 1 bird_chilli optional | haché | chopped
  - 2 lime
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Pelez, épépinez et râpez la papaye verte. Laissez-la 10 min dans de l’eau salée et tordez-la dans un linge.
    en: Peel, seed and grate the green papaya. Leave it in salted water for 10 min and wring it in a cloth.
  - fr: Faites suer l’oignon 2 min dans l’huile, ajoutez la papaye et faites-la sauter 3 min ; elle doit rester croquante.
    en: Sweat the onion in the oil for 2 min, add the papaya and toss for 3 min; it should stay crunchy.
  - fr: Assaisonnez du piment et du jus des citrons verts, et laissez refroidir.
    en: Dress with the chilli and lime juice, and leave to cool.
