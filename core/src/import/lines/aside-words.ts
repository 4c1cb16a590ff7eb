import { createWordSet } from './word-set';

const addVerbEndings = (text: string): string => text.replace(/\S+/g, '$&e $&er $&ez $&ee $&ent');

/** These open a remark. Any other word beside a food may name another: "foie gras", "garlic spread". */
export const ASIDE_OPENERS = createWordSet(
  `faut je j moi toi nous ce qui que quand car mais surtout aussi encore plutôt vraiment
  obligatoire éventuellement idéalement uniquement seulement seul seule juste tout ne hein deh
  stp svp merci minimum maximum max quelques chez dans hauteur pays village fleuve jardin
  saison marché fois`,
  `but no not dont don just only abeg please pls o oo ooo sha jare eh lol really maybe preferably
  ideally such i we it that any much more enough extra like on from by per till until instead
  super is take remove`,
);

/** The other words of a cook's remark: "si tu trouves", "old layer is best". None names a food. */
export const ASIDE_WORDS = createWordSet(
  addVerbEndings(`trouv achet ajout rajout aim préfér support piqu perc éclat gard laiss enlev retir oubli évit
  utilis demand dépann march chang dos ajust diminu augment doubl compt goût lav rinc tremp coup
  pil écras mix épluch nettoy emball ficel attach envelopp dor décor colli color parfum
  assaisonn accompagn mouill dilu délay mélang arros badigeonn graiss saupoudr termin commenc
  rest manqu exagér abus lésin forc rat donn mang prépar cuisin command remplac émond vérifi
  sépar déchir cass frott press chauff brûl tomb pass sembl pens hésit présent réserv flamb`),
  `fais fait faire faites mets met mettre mettez prends prend prendre prenez prévoir prévois veux
  veut veulent voulez peux peut pouvez sais sait dois doit suffit suffisent suffira dépend
  épaissir adoucir attendrir lier ramollir rafraîchir ouvert ouverte ouvrir finir fin bouillir
  revenir me m te t elle ils leur eux ceux celle celui cet cette ces mon ma mes notre qu quoi
  comment parce donc sauf même jamais toujours absolument impérativement obligé important toute
  tous rien ni ya oui max min moins plus sur sous avant après pendant part côté œil oeil pif
  feeling vue gré guise moyen poche budget cher chère mer brousse quartier coin boutique
  boutiquier boucher poissonnier épicerie supermarché magasin jour matin soir hier demain enfant
  adulte invité mari papa maman famille gens tête bonus secret astuce idéal meilleur meilleure
  vrai vraie simple normal normale classique spécial spéciale habituel marque importe sorte
  genre type poids main poing doigt pouce moule décor épais gras grasse vieux vieille propre
  vivant vivante costaud généreux généreuse moyennement avoir être peur moment près chouia
  chouïa tantie tata mamie mémé grand mère père belle voisine france europe afrique ici bas
  dernier dernière premier première autre autant tant sinon selon assez bien hyper certains
  préférence défaut lieu place fond bord surface dessous milieu début`,
  `t do does optional optionally usually always never even especially they he she me us them him
  her our their this those these who what which whatever whichever where when how because so too
  also else either many most least less is are was be been am have has got get can cant cannot
  could will would should must may want wants need needs likes love prefer prefers use using buy
  bought find found ask take handle reduce increase add added skip omit leave remove keep save
  put make makes made try adjust go goes works work gives give depends soak wash rinse clean
  chop slice blend grind pound crush peel fry boil thicken thickening wrap wrapping coat coating
  bind binding finish finishing rolling kneading dipping soaking washing boiling blending
  steaming roasting grilling baking mixing best better fine good great perfect nicer sweeter
  cheap cheaper real proper original normal usual old new first last later before after ahead
  night day yesterday market shop store butcher home homemade garden kids children adults people
  person husband guests family brave eye hand fist thumb pocket budget money worth brand excess
  very quite eating coming sprinkle drizzle spread dip draw tear torn eyeball stingy generous
  shy mom mum mummy mama dad daddy grandma granny auntie aunty wife sister brother skips uses
  says swear trust honestly personally definitely actually basically roughly anything everything
  nothing own side top bottom end start half way time live alive bleached spots speckled still
  almost nearly than then there here over under into onto around out down off away again once
  twice both tesco asda aldi lidl costco walmart shoprite carrefour auchan african asian uk
  london hot cold easier quicker faster harder softer bigger smaller taste tastes smell look
  looks feel`,
);
