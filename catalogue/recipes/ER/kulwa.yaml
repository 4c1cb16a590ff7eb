title: {fr: Kulwa, en: Kulwa}
aliases: [qulwa, kilwa]
summary:
  fr: Agneau sauté à la tomate fraîche, sans berbéré, le plat que l’on improvise quand un hôte arrive.
  en: Lamb sautéed with fresh tomato and no berbere, the dish put together when a guest turns up.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
occasions: [eid_adha, easter]
keeps: 2
starch: {side: et-injera-achetee, dish: {fr: Kulwa, en: Kulwa}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: onion caramel, toppings: [meat, tomato, chilli green]}
ingredients:
  - 550 g boneless_lamb | en fines lamelles | thinly sliced
  - 2 tbsp niter_kibbeh
  - 2 onion | en lamelles | sliced
  - 3 tomato | en dés | diced
  - 2 green_chilli optional | fendus | slit
  - 0.5 tsp black_pepper
  - 6 injera for_starch
  - salt
steps:
  - fr: Jetez l’agneau dans une sauteuse brûlante avec la moitié du niter kibbeh et laissez-le brunir 6 min.
    en: Throw the lamb into a scorching pan with half the niter kibbeh and let it brown for 6 min.
  - fr: Ajoutez les oignons, et 4 min plus tard les tomates ; cuisez 5 min, le temps qu’elles forment un jus court.
    en: Add the onions, and 4 min later the tomatoes; cook for 5 min, until they make a scant gravy.
  - fr: Salez, ajoutez le poivre, les piments verts et le reste du niter kibbeh.
    en: Add salt, the black pepper, green chillies and remaining niter kibbeh.
  - fr: Versez sur les injeras, qui boiront le jus.
    en: Pour onto the injera, which will drink the gravy.
    for_starch: true
