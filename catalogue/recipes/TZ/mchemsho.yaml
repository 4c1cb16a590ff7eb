title: {fr: Mchemsho wa samaki, en: Mchemsho wa samaki}
aliases: [mchemsho]
summary:
  fr: Poisson, bananes et légumes simplement bouillis, le repas sans gras des bords du lac Victoria.
  en: Fish, bananas and vegetables plainly boiled, the fat-free meal of the Lake Victoria shore.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
art: {vessel: enamel, plating: pool, sauce: clear gold, toppings: [fish_steak, whole_plantain cream, carrot, pepper green]}
ingredients:
  - 6 green_banana | pelées | peeled
  - 3 potato | en moitiés | halved
  - 2 carrot | en tronçons | in chunks
  - 1 onion | émincé | sliced
  - 1.4 l water
  - 1 kg tilapia | vidé, en tronçons | gutted and cut in pieces
  - 1 green_pepper | en lanières | in strips
  - 2 lime
  - salt
steps:
  - fr: Faites bouillir les bananes vertes, les pommes de terre, les carottes et l’oignon 18 min dans l’eau salée.
    en: Boil the green bananas, potatoes, carrots and onion in the salted water for 18 min.
  - fr: Posez le tilapia et le poivron vert sur les légumes, couvrez et laissez frémir 12 min, jusqu’à ce que la chair blanchisse à l’arête.
    en: Rest the tilapia and green pepper on the vegetables, cover and simmer for 12 min, until the flesh is white at the bone.
  - fr: Sortez le tout à l’écumoire, relevez le liquide du jus des citrons verts et versez-le par-dessus.
    en: Lift everything out with a slotted spoon, sharpen the liquid with the lime juice and pour it over.
