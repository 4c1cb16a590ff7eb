title: {fr: Mulet farci à la saint-louisienne, en: Saint-Louis stuffed mullet}
aliases: [dem farci, poisson farci]
summary:
  fr: Un mulet vidé de sa chair puis regarni de farce et rôti, la pièce de réception de Saint-Louis.
  en: A mullet emptied of its flesh, refilled with stuffing and roasted, the showpiece of Saint-Louis entertaining.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: rare
occasions: [ceremony]
keeps: 2
goes_with: [sn-salade-avocat-mangue]
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: chunky red, toppings: [fish, lime yellow], finish: herbs}
ingredients:
  - 1.2 kg mullet | entier, écaillé, ventre intact | whole, scaled, belly uncut
  - 60 g breadcrumbs
  - 1 bunch parsley
  - 3 clove garlic
  - 3 spring_onion
  - 0.5 tsp chilli_powder optional
  - 4 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 4 tomato | concassées | chopped
  - 800 g potato
  - 1 lemon
  - 1 tsp salt
steps:
  - fr: Fendez le mulet le long du dos et décollez la peau sans la percer. Coupez l’arête derrière la tête et devant la queue, sortez la chair, jetez les viscères et rincez la peau.
    en: Slit the mullet along the back and ease off the skin without piercing it. Snip the backbone at head and tail, lift out the flesh, discard the guts and rinse the skin.
  - fr: Hachez la chair désarêtée avec la chapelure humectée, le persil, l’ail, les oignons verts, le piment et du sel.
    en: Mince the boned flesh with the dampened breadcrumbs, parsley, garlic, spring onions, chilli and salt.
  - fr: Regarnissez la peau sans tasser, redonnez au poisson sa forme et cousez le dos au fil de cuisine.
    en: Refill the skin loosely, pat the fish back into shape and sew up the back with kitchen thread.
  - fr: Faites fondre les oignons et les tomates 10 min dans la moitié de l’huile. Versez dans un plat, couchez-y le poisson, arrosez du reste d’huile et enfournez 35 min à 190 °C (four préchauffé), jusqu’à ce que la farce soit ferme et brûlante à cœur.
    en: Soften the onions and tomatoes in half the oil for 10 min. Tip into a dish, lay the fish on top, drizzle with the remaining oil and bake in a preheated oven at 190 °C for 35 min, until the stuffing is firm and piping hot in the centre.
  - fr: Pendant ce temps, cuisez les pommes de terre 25 min à l’eau. Retirez le fil, tranchez le mulet et servez avec sa sauce, les pommes de terre et le citron.
    en: Meanwhile, boil the potatoes for 25 min. Pull out the thread, slice the mullet and serve with its sauce, the potatoes and the lemon.
