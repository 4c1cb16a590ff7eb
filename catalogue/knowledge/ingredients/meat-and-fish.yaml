assorted_meat:
  questions:
    - Is assorted meat the same as offal?
    - Différence entre abats et tripes
  fr: "Les abats sont les organes et extrémités de l’animal : tripes, foie, rognons, cœur, pieds. Au Nigeria, « assorted meat » en désigne un mélange, avec de la viande et de la peau de bœuf."
  en: "Offal is an animal’s organs and extremities: tripe, liver, kidney, heart, feet. In Nigeria “assorted meat” means a mix of these, with meat and cow skin."

village_chicken:
  questions:
    - What is village chicken?
    - Difference between hard chicken and broiler
  fr: Le poulet bicyclette, ou kienyeji, est un poulet de village élevé en liberté ; « hard chicken » désigne aussi une vieille pondeuse. Leur chair, ferme et goûteuse, mijote bien plus longtemps que celle d’un poulet de chair.
  en: Poulet bicyclette, or kienyeji, is free-range village chicken; “hard chicken” also means an old laying hen. Their firm, tasty meat needs much longer simmering than a broiler’s.

dried_meat:
  questions:
    - Difference between biltong and kilishi
    - Is biltong the same as jerky?
  fr: Le biltong d’Afrique australe est de la viande vinaigrée, salée et séchée à l’air, sans cuisson. Le kilichi du Sahel est tranché très fin, séché, enrobé d’arachide épicée, puis grillé.
  en: Southern African biltong is meat cured with vinegar and salt and air-dried, without cooking. Sahelian kilishi is sliced very thin, dried, coated in spiced peanut and then grilled.

merguez:
  questions:
    - Différence entre merguez et saucisse
    - Is there pork in merguez?
  fr: "C’est une fine saucisse crue du Maghreb, de mouton ou de bœuf, relevée de harissa et de cumin. Elle est sans porc par tradition, mais certaines marques en mettent dans la chair ou le boyau : lisez l’étiquette."
  en: It is a thin, raw North African sausage of lamb or beef, spiced with harissa and cumin. By tradition it has no pork, but some brands use it in the filling or casing, so read the label.

grouper:
  questions:
    - C’est quoi le thiof ?
    - What is grouper?
  fr: Le thiof est le mérou blanc des côtes d’Afrique de l’Ouest. Sa chair blanche et ferme tient à la cuisson, d’où sa place dans le thiéboudienne.
  en: Thiof is the white grouper of the West African coast. Its firm white flesh holds together, hence its place in thieboudienne.

mackerel:
  questions:
    - Is titus the same as mackerel?
    - Différence entre chinchard et maquereau
  fr: Au Nigeria, « titus » désigne le maquereau, un poisson gras au dos rayé, souvent vendu congelé. Le chinchard est un peu plus maigre, avec une ligne d’écailles dures à retirer. Ils se cuisinent de la même façon.
  en: In Nigeria “titus” means mackerel, an oily fish with a striped back, often sold frozen. Horse mackerel is a little leaner, with a line of hard scales to cut off. They are cooked the same way.

salted_fish:
  questions:
    - What is koobi?
    - C’est quoi le makayabu ?
  fr: "C’est du poisson salé et séché : du tilapia pour le koobi du Ghana, souvent de la morue pour le makayabu du Congo. Dessalez-le dans plusieurs eaux, puis cuisez-le."
  en: "It is salted, dried fish: tilapia for Ghana’s koobi, and often cod for Congo’s makayabu. Soak it in several changes of water, then cook it."

gelatine:
  questions:
    - C’est quoi la gélatine ?
    - La gélatine, c’est du porc ?
    - Is gelatine halal?
  fr: La gélatine est tirée de peaux et d’os, souvent de porc, parfois de bœuf ou de poisson. Seule l’étiquette dit son origine et si elle est halal. L’agar-agar, tiré d’une algue, est végétal.
  en: Gelatine is made from skin and bones, often pork, sometimes beef or fish. Only the label tells you its source and whether it is halal. Agar, made from seaweed, is plant-based.
