title: {fr: Makarooni alfoorno, en: Makarooni alfoorno}
aliases: [baasto forno, gratin de macaronis somalien]
summary:
  fr: Macaronis, sauce à la viande au xawaash et béchamel passés au four, un héritage italien servi aux invités.
  en: Macaroni, xawaash meat sauce and white sauce baked together, an Italian legacy served to guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [iftar, eid_fitr]
keeps: 3
freezes: true
goes_with: [so-basbaas]
art: {vessel: clay, plating: pool, base: bake gold, toppings: [cheese]}
ingredients:
  - 300 g macaroni
  - 300 g minced_beef
  - 1 onion | haché | chopped
  - 3 clove garlic | pilées | crushed
  - 1 tbsp xawaash
  - 1 tin tinned_tomatoes
  - 35 g butter
  - 35 g wheat_flour
  - 500 ml milk
  - 70 g hard_cheese | râpé | grated
  - salt
steps:
  - fr: Faites rissoler à sec le bœuf haché et l’oignon 8 min. Ajoutez l’ail, le xawaash, les tomates et du sel, et laissez réduire 18 min.
    en: Fry the minced beef and onion in a dry pan for 8 min. Add the garlic, xawaash, tomatoes and salt, and reduce for 18 min.
  - fr: Pendant ce temps, ébouillantez les macaronis 7 min à l’eau salée. Égouttez-les, mêlez-les à la sauce et étalez dans un plat à four.
    en: Meanwhile, parboil the macaroni in salted water for 7 min. Drain, mix with the sauce and spread in a baking dish.
  - fr: Cuisez la farine 1 min dans le beurre, délayez avec le lait et tournez 6 min, jusqu’à ce que la sauce nappe. Salez.
    en: Cook the flour in the butter for 1 min, work in the milk and stir for 6 min, until it coats the spoon. Add salt.
  - fr: Coulez-la sur les pâtes, couvrez de fromage et faites dorer 25 min au four préchauffé à 200 °C. Patientez 10 min avant de couper.
    en: Run it over the pasta, cover with the cheese and brown for 25 min in a preheated oven at 200 °C. Wait 10 min before cutting.
