title: {fr: Qotban, en: Qotban}
aliases: [brochettes d’agneau marocaines, kotbane, qodban, قطبان]
summary:
  fr: Petites brochettes de gigot mariné à l’oignon et au persil, grillées en famille au lendemain de l’Aïd.
  en: Small skewers of leg of lamb marinated in onion and parsley, grilled at home the day after Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [ma-salade-marocaine, ma-the-menthe, ma-taktouka]
starch: {side: ma-pain-rond, dish: {fr: Qotban, en: Qotban}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: enamel, plating: pile, toppings: [skewer, onion, bread_slice], finish: herbs}
ingredients:
  - 650 g boneless_lamb | gigot, avec un peu de gras | leg, with some fat
  - 1 onion | haché très fin | very finely chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp paprika
  - 2 tsp cumin
  - 0.5 tsp black_pepper
  - 1 tbsp olive_oil
  - 400 g round_bread for_starch
  - salt
steps:
  - fr: Coupez l’agneau en cubes de la taille d’une bouchée et son gras en dés plus petits.
    en: Cut the lamb into bite-sized cubes and its fat into smaller dice.
  - fr: Mélangez avec l’oignon, le persil, le paprika, le poivre, l’huile et la moitié du cumin. Laissez 1 h au frais.
    en: Mix with the onion, parsley, paprika, pepper, oil and half the cumin. Chill for 1 h.
  - fr: Enfilez la viande en glissant un dé de gras au milieu de chaque brochette. Salez et grillez 8 min sur des braises vives, en tournant.
    en: Thread the meat with a piece of fat in the middle of each skewer. Season and grill over lively embers for 8 min, turning.
  - fr: Servez dès que les bords grésillent, avec le reste du cumin.
    en: Serve while the edges still sizzle, with the rest of the cumin.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
