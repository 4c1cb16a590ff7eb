title: {fr: Dulet, en: Dulet}
aliases: [dulot]
summary:
  fr: Hachis de tripes, de foie et de viande au mitmita, premier plat du matin quand on a tué le mouton.
  en: Minced tripe, liver and meat with mitmita, the first dish of the morning when a sheep is slaughtered.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 55
frequency: sometimes
occasions: [easter, christmas]
keeps: 0
starch: {side: et-injera-achetee, dish: {fr: Dulet, en: Dulet}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: minced brown, toppings: [chilli green], finish: spice}
ingredients:
  - 250 g tripe | nettoyées et précuites | cleaned and precooked
  - 200 g lamb_liver
  - 150 g boneless_lamb
  - 1 red_onion | haché | chopped
  - 3 tbsp niter_kibbeh
  - 1.5 tsp mitmita
  - 2 green_chilli optional | hachés | chopped
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites bouillir les tripes 25 min, puis séchez-les.
    en: Boil the tripe for 25 min, then dry it.
  - fr: Hachez séparément au couteau les tripes, le foie et l’agneau, aussi fin que possible.
    en: Chop the tripe, liver and lamb separately, as finely as you can.
  - fr: Faites revenir l’oignon 3 min dans le niter kibbeh, puis les tripes et l’agneau 6 min à feu vif.
    en: Fry the onion in the niter kibbeh for 3 min, then the tripe and lamb over high heat for 6 min.
  - fr: Ajoutez le foie, le mitmita, les piments verts et du sel ; remuez 4 min, jusqu’à ce que rien ne soit rosé.
    en: Add the liver, mitmita, green chillies and salt; stir for 4 min, until no pink remains.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
