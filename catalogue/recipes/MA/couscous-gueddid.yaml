title: {fr: Couscous au gueddid, en: Couscous with gueddid}
aliases: [couscous d’Achoura, seksou bel gueddid, كسكس بالقديد]
summary:
  fr: Le couscous de l’Achoura, dont le bouillon tire sa force de la viande séchée gardée depuis l’Aïd.
  en: The Ashura couscous, whose broth draws its strength from dried meat kept since Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: rare
keeps: 3
goes_with: [ma-lben]
advance:
  hours: 12
  fr: Dessalez le bœuf séché au frais dans de l’eau changée deux fois. Faites tremper les pois chiches à part.
  en: Soak the dried beef in the fridge, changing the water twice. Soak the chickpeas separately.
art: {vessel: clay, plating: crown, base: couscous, toppings: [meat dark_brown, chickpeas, pumpkin, carrot]}
ingredients:
  - 550 g couscous
  - 350 g dried_beef | ou, mieux, du gueddid de mouton | or, better, mutton gueddid
  - 120 g chickpeas
  - 2 onion | émincés | sliced
  - 4 carrot | fendues | split
  - 3 turnip | en quartiers | quartered
  - 500 g pumpkin | en morceaux | in pieces
  - 2 dried_chilli optional
  - 2 tsp ground_coriander
  - 1 tsp turmeric
  - 3 tbsp olive_oil
  - 1 tbsp smen
  - 2.5 l water
  - salt
steps:
  - fr: Faites revenir la viande égouttée 5 min dans l’huile avec les oignons, la coriandre et le curcuma. Ne salez pas encore, car la viande est déjà salée.
    en: Fry the drained meat in the oil for 5 min with the onions, coriander and turmeric. Do not add salt yet, as the meat is already salty.
  - fr: Ajoutez l’eau et les pois chiches, faites bouillir fort 10 min, puis laissez cuire 50 min à couvert.
    en: Add the water and chickpeas, boil hard for 10 min, then cook, covered, for 50 min.
  - fr: Ajoutez carottes, navets et piments. Faites passer le couscous humecté 25 min à la vapeur de la marmite.
    en: Put in the carrots, turnips and chillies. Steam the dampened couscous over the pot for 25 min.
  - fr: Aérez la graine en l’arrosant d’eau froide, laissez-la boire 10 min, puis remettez-la 25 min après avoir ajouté le potiron au bouillon.
    en: Fluff the grains while sprinkling them with cold water, let them absorb it for 10 min, then steam for 25 min more after adding the pumpkin to the broth.
  - fr: Goûtez le bouillon et salez-le au besoin. Parfumez le couscous de smen, arrosez-le d’autant de bouillon qu’il peut en absorber et répartissez viande et légumes au sommet.
    en: Taste the broth and add salt as needed. Flavour the couscous with the smen, ladle on as much broth as it will absorb and share the meat and vegetables over the top.
