title: {fr: Umureti et pain, en: Umureti with bread}
aliases: [umureti, umuleti]
summary:
  fr: Omelette plate à l’oignon rouge et au poivron, relevée à table d’une pointe de piment.
  en: A flat omelette with red onion and green pepper, sharpened at the table with a touch of chilli.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [rw-icyayi]
starch: {side: et-dabo, dish: {fr: Umureti, en: Umureti}, alternatives: [ke-chapati-nature, ma-frites]}
art: {vessel: plate, plating: pool, base: omelette, toppings: [onion, pepper, bun]}
ingredients:
  - 6 egg
  - 0.5 tsp salt
  - 1 red_onion | haché fin | finely chopped
  - 0.5 green_pepper | haché fin | finely chopped
  - 2 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - 1 tsp chilli_paste optional
steps:
  - fr: Battez les œufs avec le sel, l’oignon et le poivron crus.
    en: Beat the eggs with the salt and the raw onion and green pepper.
  - fr: Versez une part à la fois dans une petite poêle avec un peu d’huile bien chaude. Laissez dorer 2 min, retournez et comptez encore 1 min.
    en: Pour one share at a time into a small pan with a little of the oil, very hot. Brown for 2 min, flip and allow 1 min more.
  - fr: Servez à plat, avec la pâte de piment pour qui en veut.
    en: Serve flat, with the chilli paste for whoever wants it.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
