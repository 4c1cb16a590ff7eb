title: {fr: Samak singari, en: Samak singari}
aliases: [bouri singary, سمك سنجاري]
summary:
  fr: Mulet ouvert par le dos et rôti sous un hachis de légumes, la spécialité des villes du canal.
  en: Grey mullet split down the back and roasted under chopped vegetables, a speciality of the canal cities.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
goes_with: [eg-salatet-tahina, eg-salata-baladi, eg-baba-ghanoug]
starch: {side: eg-pain-baladi, dish: {fr: Samak singari, en: Samak singari}, alternatives: [eg-roz-abyad]}
art: {vessel: enamel, plating: pile, toppings: [fish rust, tomato, pepper green, lime]}
ingredients:
  - 1.2 kg mullet | ouverts par le dos, vidés | split from the back and gutted
  - 2 tomato
  - 1 onion
  - 1 green_pepper
  - 6 clove garlic
  - 1 celery | branche | stick
  - 2 tsp cumin
  - 3 lime
  - 2 tbsp olive_oil
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Étalez les mulets sur une plaque, peau dessous, et assaisonnez-les de sel, de cumin et du jus des citrons verts.
    en: Spread the mullet skin down on a tray and season with salt, the cumin and lime juice.
  - fr: Hachez menu les tomates, l’oignon, le poivron, l’ail et le céleri, liez avec l’huile et couvrez-en la chair.
    en: Finely chop the tomatoes, onion, pepper, garlic and celery, bind with the oil and cover the flesh with it.
  - fr: Rôtissez 20 min au four préchauffé à 230 °C, puis 3 min sous le gril, jusqu’à ce que la chair soit opaque et les bords grillés.
    en: Roast in a preheated oven at 230 °C for 20 min, then grill for 3 min, until the flesh is opaque and the edges charred.
  - fr: Servez le poisson dans sa peau, d’où chacun détache la chair.
    en: Serve the fish in its skin, for everyone to lift off the flesh.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
